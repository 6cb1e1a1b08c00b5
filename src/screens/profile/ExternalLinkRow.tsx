import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";

export function ExternalLinkRow(props: ListRowProps): ReactNode {
  return <ListRow role="link" trailing={<Icon name="open-outline" size={18} color="textMuted" />} {...props} />;
}
