import type { BusinessDetail } from '@delta/shared/schemas/business';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Standing } from './Standing';

/** A longer name may be cut short in the header of a narrow phone. */
const HEADER_NAME_LENGTH = 30;

/** What decides whether to read on: rating, open or not, and what they do. Children are its actions. */
export function BusinessSummary({ business, children }: PropsWithChildren<{ business: BusinessDetail }>): ReactElement {
  const { t } = useTranslation();
  const { name, category, description, specialities, comesToBoat } = business;
  const look = CATEGORY_LOOKS[category];
  return (
    <Card accent={look.accent}>
      {name.length > HEADER_NAME_LENGTH && <Text variant="heading">{name}</Text>}
      <View className="flex-row items-center gap-3">
        <IconSquare {...look} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{t(`category.${category}`)}</Text>
          <Standing business={business} />
        </View>
      </View>
      {description ? <Text>{description}</Text> : null}
      {(comesToBoat || specialities.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {comesToBoat && <Badge tone="success" label={t('directory.comesToBoat')} />}
          {specialities.map((speciality, index) => (
            <Badge key={index} label={speciality} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">{children}</View>
    </Card>
  );
}
