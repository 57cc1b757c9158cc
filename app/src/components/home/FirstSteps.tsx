import { coded, t } from '@fmm/core';
import { useFirstSteps } from '../../hooks/home/useFirstSteps';
import { useWidthClass } from '../../theme';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { ProgressBar } from '../ui/ProgressBar';
import { RecordRow } from '../ui/RecordRow';
import { Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

export function FirstSteps() {
  const steps = useFirstSteps();
  const { desktop } = useWidthClass();
  if (steps.length === 0) return null;
  const finished = steps.filter(({ done }) => done).length;
  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Heading>{t('Get started')}</Heading>
        <Text variant="small" tone="secondary">
          {t('{finished} of {total} done', { finished, total: steps.length })}
        </Text>
      </Row>
      <ProgressBar label={t('First steps')} fraction={finished / steps.length} tone="green" />
      <Grid columns={desktop ? steps.length : 1}>
        {steps.map(({ label, detail, done, ...step }) => (
          <RecordRow
            key={label}
            {...step}
            {...(done && { icon: 'checkmark', tone: 'green' })}
            title={label}
            subtitle={done ? t(coded('firstStep.done', 'Done')) : detail}
          />
        ))}
      </Grid>
    </Card>
  );
}
