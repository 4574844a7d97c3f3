import { deltaDay } from '@delta/shared/rules/deltaTime';
import { troublesFor, type DistressCall, type Trouble } from '@delta/shared/rules/distress';
import type { Whereabouts } from '@delta/shared/rules/position';
import { nearestRiver } from '@delta/shared/rules/rivers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useBoats, useTrips } from '../../hooks/useSynced';
import { useTailoring } from '../../hooks/useTailoring';
import { distressScript, type CallFacts } from '../../i18n/distressWording';
import { sayInSpanish } from '../../services/speech.service';
import { useWaterways } from '../../store/chart.store';
import { preferences } from '../../store/preferences.store';
import { Choice } from '../form/ChoiceField';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const RADIO_FIRST = ['mayday', 'panPan', 'phone'] as const;
const PHONE_FIRST = ['phone', 'mayday', 'panPan'] as const;

export function WhatToSay({ whereabouts }: { whereabouts: Whereabouts | null }): ReactElement {
  const { t } = useTranslation();
  const { emergencyScript } = useTailoring();
  const calls = emergencyScript === 'radio' ? RADIO_FIRST : PHONE_FIRST;
  const [chosenCall, setCall] = useState<DistressCall>();
  const [chosenTrouble, setTrouble] = useState<Trouble | null>(null);
  const [chosenBoatId, setBoatId] = useState<string | null>();
  const [people, setPeople] = useState<number | null>(null);
  const dock = useOwnDock();
  const boats = useBoats() ?? [];
  const today = deltaDay(useNow());
  const todaysTrip = useTrips()?.find((trip) => trip.content.date === today);

  const call = chosenCall ?? calls[0];
  const troubles = troublesFor(call);
  const trouble = troubles.find((name) => name === chosenTrouble) ?? null;
  const likelyBoat = boats.find(({ id }) => id === todaysTrip?.content.boatId) ?? boats[0];
  const boat = chosenBoatId === undefined ? likelyBoat : boats.find(({ id }) => id === chosenBoatId);
  const facts = { whereabouts, trouble, people, boat: boat?.content ?? null };

  return (
    <Section title={t('script.title')} accent="red">
      <Card>
        <Choice
          label={t('script.how')}
          hint={t(`script.when.${call}`)}
          options={calls.map((value) => ({ value, label: t(`script.call.${value}`) }))}
          value={call}
          onChange={setCall}
        />
        <Script call={call} facts={{ ...facts, dock: emergencyScript === 'phone_with_dock' ? dock : null }} />
        <Choice
          label={t('script.whatHappened')}
          options={troubles.map((value) => ({ value, label: t(`script.troubleName.${value}`) }))}
          value={trouble}
          onChange={(value) => setTrouble(value === trouble ? null : value)}
        />
        <PeopleAboard count={people} onChange={setPeople} />
        {boats.length > 0 && (
          <Choice
            label={t('script.whichBoat')}
            options={[
              ...boats.map(({ id, content }) => ({ value: id, label: content.name })),
              { value: null, label: t('script.anotherBoat') },
            ]}
            value={boat?.id ?? null}
            onChange={setBoatId}
          />
        )}
      </Card>
    </Section>
  );
}

function useOwnDock(): CallFacts['dock'] {
  const dock = preferences.useValue((chosen) => chosen.dock);
  const waterways = useWaterways();
  return useMemo(() => dock && { name: dock.name, river: nearestRiver(dock, waterways) }, [dock, waterways]);
}

/** The words to say are always Spanish. In English, each line's meaning stands under it. */
function Script({ call, facts }: { call: DistressCall; facts: CallFacts }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const lines = distressScript(call, facts, 'es');
  const meanings = language === 'es' ? [] : distressScript(call, facts, language);
  const spoken = lines.flatMap(({ words, hasBlank }) => (hasBlank ? [] : words)).join(' ');
  return (
    <View className="gap-2 rounded-control bg-page p-3">
      <View role="list" aria-label={t('script.title')} className="gap-2">
        {lines.map(({ step, words, hasBlank }, index) => {
          const meaning = meanings[index]?.words;
          return (
            <View key={step} role="listitem">
              <Text variant={hasBlank ? 'body' : 'strong'} accessibilityLanguage="es" {...{ lang: 'es' }}>
                {words}
              </Text>
              {meaning && meaning !== words ? <Text variant="detail">{meaning}</Text> : null}
            </View>
          );
        })}
      </View>
      <Button compact tone="tinted" icon={Volume2} label={t('script.read')} onPress={() => sayInSpanish(spoken)} />
    </View>
  );
}

function PeopleAboard({
  count,
  onChange,
}: {
  count: number | null;
  onChange(count: number | null): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="label" className="min-w-24 flex-1">
        {t('script.peopleAboard')}
      </Text>
      <IconButton
        icon={Minus}
        label={t('script.fewer')}
        disabled={count === null}
        onPress={() => onChange((count ?? 1) - 1 || null)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-8 text-center">
        {count ?? '?'}
      </Text>
      <IconButton icon={Plus} label={t('script.more')} onPress={() => onChange((count ?? 0) + 1)} />
    </View>
  );
}
