import { isInDelta, type Point } from '@delta/shared/rules/geo';
import { decimalDegrees } from '@delta/shared/rules/coordinates';
import { parsePastedPoint } from '@delta/shared/rules/pastedPoint';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocate } from '../../hooks/useLocate';
import { dotted } from '../../i18n/format';
import { useLocationPermission } from '../../store/location.store';
import { classes } from '../../theme/classes';
import { FieldFrame } from '../form/FieldFrame';
import { TextBox } from '../form/TextField';
import { useRiverPhrase } from '../places/useRiverPhrase';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { DeltaMap } from './DeltaMap';

interface Props {
  label: string;
  value: Point | null;
  onChange(point: Point): void;
  /** An error code. */
  error?: string;
}

const rounded = (degrees: number): number => Number(degrees.toFixed(6));
const isSame = (a: Point | null, b: Point | null): boolean => a?.lat === b?.lat && a?.lng === b?.lng;

/** Sets a pin by tapping the map, by the device's position, or from pasted coordinates. */
export function PinPicker({ label, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const river = useRiverPhrase(value);
  const canLocate = useLocationPermission() !== 'denied';
  const [pasted, setPasted] = useState({ text: '', isLeft: false });
  // The map follows the pin wherever it comes from, except from a tap: then it would slide from under the finger.
  const [followed, setFollowed] = useState({ point: value, focus: { points: value ? [value] : [] } });
  if (!isSame(value, followed.point)) setFollowed({ point: value, focus: { points: value ? [value] : [] } });

  const choose = (point: Point): void => {
    setPasted({ text: '', isLeft: false });
    onChange(point);
  };
  const [locate, locating] = useLocate(choose);
  const tap = ({ lat, lng }: Point): void => {
    const point = { lat: rounded(lat), lng: rounded(lng) };
    setFollowed({ ...followed, point });
    choose(point);
  };
  const paste = (text: string): void => {
    setPasted({ text, isLeft: false });
    const point = parsePastedPoint(text);
    if (point) onChange({ lat: rounded(point.lat), lng: rounded(point.lng) });
  };
  const isLink = pasted.text.includes('://');
  const isUnread = (pasted.isLeft || isLink) && pasted.text.trim() !== '' && !parsePastedPoint(pasted.text);

  return (
    <View className="gap-3">
      <FieldFrame
        label={label}
        error={error}
        hint={value ? dotted(decimalDegrees(value), river) : t('map.picker.hint')}
      >
        <DeltaMap
          framing="delta"
          pins={value ? [{ id: 'pin', label, lat: value.lat, lng: value.lng }] : []}
          focus={followed.focus}
          onMapPress={tap}
          className={classes('h-64 rounded-panel', error && 'border-2 border-danger')}
        />
      </FieldFrame>
      {value && !isInDelta(value) && <Notice tone="warning" icon={TriangleAlert} message={t('map.picker.outside')} />}
      {canLocate && (
        <Button tone="tinted" icon={LocateFixed} label={t('map.picker.useMine')} busy={locating} onPress={locate} />
      )}
      <TextBox
        label={t('map.picker.paste')}
        placeholder="-34.4167, -58.5833"
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted.text}
        onChangeText={paste}
        onBlur={() => setPasted({ ...pasted, isLeft: true })}
        error={isUnread ? (isLink ? 'link_without_position' : 'unreadable_position') : undefined}
      />
    </View>
  );
}
