import { t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useLanguage } from '../../context/LanguageContext';
import { offeredLanguages } from '../../services/languages/files';
import { loadLanguage } from '../../services/languages/load-language';
import type { Option } from '../../types/look';
import { messageOf } from '../../utils/errors';
import { useChanges } from '../useChanges';
import { useMe } from '../useRecords';

const FOLLOW_DEVICE = 'device';

export const languageOptions = (): Option[] => offeredLanguages().map(({ tag, name }) => ({ value: tag, label: name }));

export function useLanguageChoice() {
  const me = useMe();
  const { change } = useLanguage();
  const { save } = useChanges();
  const { toast } = useFeedback();
  return {
    options: [{ value: FOLLOW_DEVICE, label: t('Same as the device') }, ...languageOptions()],
    choice: me.language ?? FOLLOW_DEVICE,
    async choose(choice: string) {
      const language = choice === FOLLOW_DEVICE ? null : choice;
      try {
        // Nothing is saved unless this device can show it.
        await loadLanguage(language);
        const result = await save(['user chooseLanguage', me.id, { language }]);
        if (result.saved) await change(language);
        else toast(result.reason, { failure: true });
      } catch (error) {
        toast(messageOf(error), { failure: true });
      }
    },
  };
}
