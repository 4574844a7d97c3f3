import { boundsOf } from '@delta/shared/rules/bounds';
import { CATEGORIES } from '@delta/shared/rules/sections';
import {
  lazy,
  memo,
  Suspense,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { usePosition } from '../../hooks/usePosition';
import { dotted } from '../../i18n/format';
import { useWaterways } from '../../store/chart.store';
import { serverConfig } from '../../store/serverConfig.store';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { classes } from '../../theme/classes';
import { CHART_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { HoldScrolling } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import type { MapEvent, MapSetup } from './leaflet/bridge';
import type { MapProps } from './mapTypes';

// On a phone each render sends every pin to the web view again, so it renders only when a prop has changed.
const LeafletMap = memo(lazy(() => import('./LeafletMap')));

const ACCENTS = Object.fromEntries(
  CATEGORIES.map((category) => [category, CATEGORY_LOOKS[category].accent]),
) as MapSetup['accents'];
const STILL_VIEW = { scrollEnabled: false, bounces: false, nestedScrollEnabled: false, style: { flex: 1 } };
// Nested scrolling keeps an Android scroll view from taking a drag away from the map.
const MOVING_VIEW = { ...STILL_VIEW, nestedScrollEnabled: true };

let focusSerial = 0;
/** The serial makes a second request for the same points differ from the first. */
const focusJsonOf = (focus: MapProps['focus']): string =>
  JSON.stringify(focus?.points.length ? { bounds: boundsOf(focus.points), serial: ++focusSerial } : null);

export function DeltaMap(props: MapProps): ReactElement {
  const { pins, framing = 'pins', still = false, focus, selectedId, className } = props;
  const { top, bottom } = props.inset ?? { top: 0, bottom: 0 };
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const waterways = useWaterways();
  const position = usePosition();
  const { mapTileUrl, mapAttribution } = serverConfig.useValue();
  const touches = useScrollHold();
  const [startView] = useState(props.startView);
  const setup: MapSetup = {
    still,
    pinsArePressable: Boolean(props.onPinPress),
    accents: ACCENTS,
    texts: t('map.controls', { returnObjects: true }),
  };
  const drawn = {
    setupJson: JSON.stringify(setup),
    pinsJson: useMemo(() => JSON.stringify(pins), [pins]),
    waterwaysJson: useMemo(() => JSON.stringify(waterways), [waterways]),
    positionJson: JSON.stringify(position && { lat: position.lat, lng: position.lng, accuracyM: position.accuracyM }),
    focusJson: useMemo(() => focusJsonOf(focus), [focus]),
    inset: useMemo(() => ({ top, bottom }), [top, bottom]),
    onEvent: useEventRelay(props),
  };
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      className={classes('overflow-hidden', className)}
      style={{ backgroundColor: CHART_COLORS[scheme].land }}
      {...(Platform.OS === 'ios' && !still && touches)}
    >
      <ErrorBoundary
        fallback={
          <Text variant="detail" className="m-auto p-4 text-center">
            {t('map.failed')}
          </Text>
        }
      >
        <Suspense>
          <LeafletMap
            {...drawn}
            {...{ scheme, selectedId, startView }}
            framesPins={framing === 'pins'}
            tileUrl={mapTileUrl}
            dom={still ? STILL_VIEW : MOVING_VIEW}
          />
        </Suspense>
      </ErrorBoundary>
      <View pointerEvents="none" className="absolute bottom-0 right-0 max-w-full">
        <Text
          variant="caption"
          capped
          className="rounded-tl-control px-3 py-0.5 text-right"
          style={{ backgroundColor: CHART_COLORS[scheme].land }}
        >
          {dotted(mapTileUrl && mapAttribution, t('map.credit'))}
        </Text>
      </View>
    </View>
  );
}

/** iOS has no nested scrolling: a form would take every vertical drag, so it is stopped while a finger is on the map. */
function useScrollHold(): ViewProps {
  const hold = useContext(HoldScrolling);
  useEffect(() => () => hold(false), [hold]);
  return { onTouchStart: () => hold(true), onTouchEnd: () => hold(false), onTouchCancel: () => hold(false) };
}

/** One unchanging callback that reaches the latest handlers. */
function useEventRelay(props: MapProps): (event: MapEvent) => Promise<void> {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  return useCallback(async (event) => {
    const { onPinPress, onMapPress, onViewChange } = latest.current;
    if (event.type === 'pin') onPinPress?.(event.id);
    else if (event.type === 'press') onMapPress?.(event.point);
    else onViewChange?.(event.view, event.bounds);
  }, []);
}
