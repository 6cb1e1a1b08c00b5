import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedMenuItem } from "@/api/ownedMenu";
import { PriceTag } from "@/components/PriceTag";
import { ThumbnailRow } from "@/components/ThumbnailRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";
import { useFormatters } from "@/hooks/useFormatters";

import { searchMenuItems } from "./searchMenuItems";

// The sheet does not virtualize its content, and a menu can have 1,000 items.
const PAGE_SIZE = 30;

interface MenuItemPickerProps {
  menuItems: OwnedMenuItem[];
  categoryId: string | undefined;
  onSelect: (menuItem: OwnedMenuItem) => void;
}

export function MenuItemPicker({ menuItems, categoryId, onSelect }: MenuItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const [query, setQuery] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = searchMenuItems(menuItems, query);
  const hasPhotos = menuItems.some((menuItem) => menuItem.photoKey);

  function renderRow(menuItem: OwnedMenuItem): ReactNode {
    const name = localizeText(menuItem.name);
    const rowProps = { trailing: <PriceTag priceLek={menuItem.priceLek} />, onPress: () => onSelect(menuItem) };
    if (!hasPhotos) return <ListRow key={menuItem.id} label={name} {...rowProps} />;
    return (
      <ThumbnailRow
        key={menuItem.id}
        imageKey={menuItem.photoKey}
        categoryId={categoryId}
        imageSize={48}
        title={name}
        style={styles.row}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <TextField
        isInSheet
        icon="search"
        aria-label={t("offerEditor.menuItem.search")}
        placeholder={t("offerEditor.menuItem.search")}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {matches.slice(0, visibleCount).map(renderRow)}
        {matches.length === 0 && (
          <EmptyState
            layout="compact"
            illustration="search"
            title={t("offerEditor.menuItem.noMatchTitle")}
            message={t("offerEditor.menuItem.noMatchMessage")}
          />
        )}
      </View>
      {matches.length > visibleCount && (
        <Button
          label={t("offerEditor.menuItem.showMore")}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
