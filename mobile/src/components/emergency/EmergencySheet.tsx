import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { refreshEmergencyContacts } from '../../services/emergency.service';
import { stopSpeaking } from '../../services/speech.service';
import { emergencyContacts } from '../../store/emergency.store';
import { BelowTheFold } from '../ui/BelowTheFold';
import { IconButton } from '../ui/Button';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { BrokenDown } from './BrokenDown';
import { EmergencyCall } from './EmergencyCall';
import { PositionCard } from './PositionCard';
import { ShoreContactCard } from './ShoreContactCard';
import { WhatToSay } from './WhatToSay';

/** Needs no navigator, account, request or storage read, so it can be shown even after a crash. */
export function EmergencySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [first, ...others] = emergencyContacts.useValue();
  useEffect(() => {
    void refreshEmergencyContacts();
    return () => void stopSpeaking();
  }, []);
  const otherNumbers = others.map((contact) => <EmergencyCall key={contact.id} contact={contact} />);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1 bg-page">
      <View
        className="flex-row items-center gap-3 rounded-b-header bg-emergency-deep px-4 pb-4"
        style={{ paddingTop: top + 16 }}
      >
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={1} capped className="text-on-header">
            {t('emergency.title')}
          </Text>
          <Text variant="caption" capped className="text-on-header">
            {t('emergency.subtitle')}
          </Text>
        </View>
        <IconButton tone="glass" icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollArea className="flex-1" contentContainerClassName="gap-3 p-4 pb-8">
        {first && <EmergencyCall isFirst contact={first} />}
        <ErrorBoundary fallback={<>{otherNumbers}</>}>
          <AroundPosition>{otherNumbers}</AroundPosition>
        </ErrorBoundary>
        <Part>
          <BrokenDown />
        </Part>
      </ScrollArea>
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

/** The parts that follow the GPS. The position stands before the other numbers, in view without scrolling. */
function AroundPosition({ children }: { children: ReactNode }): ReactElement {
  const whereabouts = useWhereabouts();
  return (
    <>
      <PositionCard whereabouts={whereabouts} />
      {children}
      <Part>
        <WhatToSay whereabouts={whereabouts} />
      </Part>
      <Part>
        <ShoreContactCard whereabouts={whereabouts} />
      </Part>
    </>
  );
}

/** The numbers neither wait for a part nor crash with it, as it may on whatever data crashed another screen. */
function Part({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary fallback={null}>
      <BelowTheFold>
        <View className="pt-3">{children}</View>
      </BelowTheFold>
    </ErrorBoundary>
  );
}
