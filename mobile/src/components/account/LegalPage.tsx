import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverConfig } from '../../store/serverConfig.store';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Menu } from './Menu';
import { OperatorRow } from './OperatorRow';

/** A page of the legal texts, completed with the operator's settings. */
export function LegalPage({
  page,
  children,
}: PropsWithChildren<{ page: 'terms' | 'privacy' | 'credits' }>): ReactElement {
  const { t } = useTranslation();
  const { contactEmail, operatorName } = serverConfig.useValue();
  const clauses = t(`legal.${page}.clauses`, {
    returnObjects: true,
    operator: operatorName ?? t('legal.unnamedOperator'),
  });
  return (
    <Screen title={t(`legal.${page}.title`)}>
      <Card className="gap-6">
        {clauses.map(({ title, text }) => (
          <View key={title} className="gap-1">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </Card>
      {children}
      {contactEmail && (
        <Menu>
          <OperatorRow address={contactEmail} />
        </Menu>
      )}
    </Screen>
  );
}
