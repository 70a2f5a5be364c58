import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/src/components/layout/screen';
import { PromotionList } from '@/src/components/promotions/promotion-list';
import { getEditorRoute } from '@/src/components/promotions/routes';
import { IconButton } from '@/src/components/ui/icon-button';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { KIND_NAMES, parsePromotionKind } from '@/src/lib/promotions/kinds';
import { commonStyles } from '@/src/theme';
import type { Option } from '@/src/types/display';
import type { PromotionKind } from '@/src/types/promotion';

const SEGMENTS: Option<PromotionKind>[] = [
  { value: 'offer', label: 'Offers' },
  { value: 'event', label: 'Events' },
  { value: 'happyHour', label: 'Happy Hours' },
];

export default function PromotionsRoute(): ReactNode {
  const router = useRouter();
  const kind = parsePromotionKind(useLocalSearchParams<{ kind?: string }>().kind) ?? 'offer';
  return (
    <Screen
      title="Promotions"
      isTopLevel
      actions={
        <IconButton
          icon="add"
          label={`Add ${KIND_NAMES[kind]}`}
          variant="primary"
          onPress={() => router.navigate(getEditorRoute(kind))}
        />
      }
    >
      <View style={commonStyles.gutter}>
        <SegmentedControl
          options={SEGMENTS}
          value={kind}
          onChange={(newKind) => router.setParams({ kind: newKind })}
        />
      </View>
      <PromotionList key={kind} kind={kind} />
    </Screen>
  );
}
