import type { Whereabouts } from '@delta/shared/rules/position';
import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import {
  decimalDegrees,
  referenceWords,
  spokenPosition,
  writtenAngles,
  writtenPosition,
} from '../../i18n/positionWording';
import { writeSms } from '../../services/contact.service';
import { copyText, shareText } from '../../services/links.service';
import { insistOnLocation } from '../../services/location.service';
import { sayInSpanish } from '../../services/speech.service';
import { useInstallation } from '../../store/installation.store';
import { useLocationPermission } from '../../store/location.store';
import { classes } from '../../theme/classes';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';

export function PositionCard({ whereabouts }: { whereabouts: Whereabouts | null }): ReactElement {
  return <Card className="gap-2">{whereabouts ? <Position whereabouts={whereabouts} /> : <NoPosition />}</Card>;
}

function Position({ whereabouts }: { whereabouts: Whereabouts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const { accuracyM, ageMs, isOld, isRough } = whereabouts;
  const written = (): string => writtenPosition(whereabouts, format.language);
  const actions = [
    { icon: Volume2, label: t('emergency.read'), onPress: () => sayInSpanish(spokenPosition(whereabouts, 'es')) },
    { icon: Copy, label: t('common.copy'), onPress: () => copyText(written()) },
    { icon: MessageSquare, label: t('emergency.sms'), onPress: () => writeSms(null, written()) },
    { icon: Share2, label: t('common.share'), onPress: () => shareText(written()) },
  ];
  return (
    <>
      <Text variant="detail">
        {dotted(
          t(isOld ? 'position.last' : 'position.yours'),
          accuracyM !== null && `±${format.number(Math.ceil(accuracyM))} m`,
          format.age(ageMs),
        )}
      </Text>
      <View>
        {writtenAngles(whereabouts, format.language).map((angle) => (
          <Text
            key={angle}
            variant="display"
            capped
            className="text-[34px] leading-[42px] web:text-[min(2.125rem,42px)] web:leading-[1.24]"
          >
            {angle}
          </Text>
        ))}
        <Text variant="detail" selectable>
          {decimalDegrees(whereabouts)}
        </Text>
      </View>
      <View>
        {referenceWords(whereabouts, format.language).map((words, index) => (
          <Text key={words} variant={index ? 'body' : 'strong'}>
            {words}
          </Text>
        ))}
      </View>
      {isOld && <Notice tone="warning" icon={TriangleAlert} message={t('position.old')} />}
      {isRough && <Notice tone="warning" icon={TriangleAlert} message={t('position.rough')} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Button
            key={action.label}
            compact
            tone="tinted"
            className={classes('min-h-12 grow', isCramped ? 'min-w-[40%]' : 'basis-2/5')}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

function NoPosition(): ReactElement {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const needsHttps = useInstallation(({ app }) => app === 'needs_https');
  const isBlockedByBrowser = permission === 'denied' && Platform.OS === 'web';
  const reason = needsHttps ? 'needs_https' : isBlockedByBrowser ? 'blocked' : permission;
  return (
    <>
      <Text variant="heading">{t(reason === 'granted' ? 'position.searching' : 'position.unavailable')}</Text>
      <Text variant="detail">{`${t(`position.missing.${reason}`)} ${t('position.sayInstead')}`}</Text>
      {permission !== 'granted' && !needsHttps && (
        <Button
          icon={LocateFixed}
          label={t(permission === 'denied' ? 'position.askAgain' : 'position.allow')}
          onPress={insistOnLocation}
        />
      )}
    </>
  );
}
