import type { Language } from '@delta/shared/schemas/common';
import type { EmergencyContact } from '@delta/shared/schemas/emergency';
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Flame from 'lucide-react-native/icons/flame';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';

const ICONS: Record<string, LucideIcon> = { 911: Siren, 107: Ambulance, 100: Flame, 103: Shield };

export function contactLooks(
  { phone, label, labelEn, note, noteEn }: EmergencyContact,
  language: Language,
): { icon: LucideIcon; name: string; note: string | null } {
  const icon = ICONS[phone] ?? LifeBuoy;
  return language === 'en' ? { icon, name: labelEn ?? label, note: noteEn ?? note } : { icon, name: label, note };
}
