import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWaterways } from '../../store/chart.store';
import { classes } from '../../theme/classes';
import { CHART_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import type { MapProps } from './mapTypes';

const LeafletMap = lazy(() => import('./LeafletMap'));

export function DeltaMap({ className, ...map }: MapProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const waterways = useWaterways();
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      className={classes('overflow-hidden', className)}
      style={{ backgroundColor: CHART_COLORS[scheme].land }}
    >
      <Suspense>
        <LeafletMap {...map} scheme={scheme} waterways={waterways} dom={{ scrollEnabled: false, style: { flex: 1 } }} />
      </Suspense>
      <Text variant="caption" className="absolute bottom-0 right-0 rounded-tl-control bg-card px-3">
        {t('map.credit')}
      </Text>
    </View>
  );
}
