import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent, ColorToken } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  accent?: Accent;
  filled?: boolean;
}

// An icon is several SVG components, and seldom changes when its row is reused for another item.
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  accent,
  filled,
}: Props): ReactElement {
  const theme = useTheme();
  const ink = accent ? theme.accent(accent) : theme.colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

export function IconSquare({ icon, accent }: { icon: LucideIcon; accent: Accent }): ReactElement {
  const backgroundColor = `${useTheme().accent(accent)}22`;
  return (
    <View className="h-12 w-12 items-center justify-center rounded-control" style={{ backgroundColor }}>
      <Icon icon={icon} accent={accent} size={22} />
    </View>
  );
}
