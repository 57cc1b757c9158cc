import { t } from '@fmm/core';
import { useLanguageChoice } from '../../hooks/settings/useLanguageChoice';
import { Section } from '../ui/Card';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

export function LanguageSection() {
  const { options, choice, choose } = useLanguageChoice();
  return (
    <Section title={t('Language')} icon="language">
      <Row wrap gap="sm">
        <Pills options={options} value={choice} onChange={choose} />
      </Row>
    </Section>
  );
}
