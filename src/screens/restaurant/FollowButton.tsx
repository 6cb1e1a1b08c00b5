import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import type { RestaurantSummary } from "@/api/discovery";
import { Button } from "@/components/ui/Button";
import { useFollowsQuery } from "@/hooks/follows";
import { useFollowActions } from "@/hooks/useFollowActions";
import { useIsOnline } from "@/hooks/useIsOnline";

interface FollowButtonProps {
  restaurant: RestaurantSummary;
  style: StyleProp<ViewStyle>;
}

export function FollowButton({ restaurant, style }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { followTarget, unfollowTarget } = useFollowActions();
  const isFollowed = useFollowsQuery().data?.restaurants.some(({ id }) => id === restaurant.id);
  const toggleFollow = isFollowed ? unfollowTarget : followTarget;

  return (
    <Button
      label={t(isFollowed ? "following.isFollowed" : "following.follow")}
      icon={isFollowed ? "heart" : "heart-outline"}
      variant={isFollowed ? "tinted" : "secondary"}
      isCompact
      disabled={!isOnline}
      style={style}
      onPress={() => toggleFollow({ type: "restaurant", entity: restaurant })}
    />
  );
}
