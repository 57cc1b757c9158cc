import type { AttachmentParent } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { release } from '../../services/files/local-file';
import { prepareFile } from '../../services/files/prepare';
import { messageOf } from '../../utils/errors';
import { useAttach } from './useAttach';
import { useCamera } from './useFilePicker';

/** Takes one photo, attaches it and gives its id. Gives null if the person backs out, or has been told why not. */
export function useAddPhoto(parentType: AttachmentParent, parentId: string): () => Promise<string | null> {
  const camera = useCamera();
  const attach = useAttach();
  const { toast } = useFeedback();
  return async () => {
    try {
      const picked = await camera();
      if (!picked) return null;
      const photo = await prepareFile(picked).finally(() => release(picked));
      const result = await attach({ parentType, parentId }, [photo]);
      if (result.saved) return photo.id;
      toast(result.reason, { failure: true });
    } catch (error) {
      toast(messageOf(error), { failure: true });
    }
    return null;
  };
}
