import { FILE_MIMES, isImage, t, TOO_MANY_FILES, type NewFile } from '@fmm/core';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { release } from '../../services/files/local-file';
import { pickFile, pickFiles, takePhoto, type LocalFile } from '../../services/files/pick';
import { prepareFile } from '../../services/files/prepare';
import { messageOf } from '../../utils/errors';

export interface FilePicker {
  /** Each gives the files that can be attached, and leaves the reasons for the others in `problems`. */
  fromCamera(): Promise<NewFile[]>;
  fromFiles(): Promise<NewFile[]>;
  problems: readonly string[];
}

/** The camera, or if that is not allowed, the choice between Settings and a picture from the files. */
export function useCamera(): () => Promise<LocalFile | undefined> {
  const { confirm } = useFeedback();
  return async () => {
    const photo = await takePhoto();
    if (photo !== 'denied') return photo;
    const fromFiles = await confirm({
      title: t('The camera is not allowed'),
      message: t('Enable it in Settings, or choose a picture from your files instead.'),
      confirm: t('Choose a file'),
      alternative: { label: t('Open Settings'), onPress: () => Linking.openSettings() },
    });
    return fromFiles ? pickFile(FILE_MIMES.filter(isImage)) : undefined;
  };
}

/** `room` is how many more files the record can take. */
export function useFilePicker(room: number): FilePicker {
  const camera = useCamera();
  const [problems, setProblems] = useState<string[]>([]);
  const prepareAll = async (picked: LocalFile[]) => {
    const ready: NewFile[] = [];
    const refusals: string[] = [];
    for (const file of picked) {
      try {
        if (ready.length >= room) throw new Error(t(TOO_MANY_FILES));
        ready.push(await prepareFile(file));
      } catch (error) {
        refusals.push(t('{name} was not added. {reason}', { name: file.name, reason: messageOf(error) }));
      }
      release(file);
    }
    setProblems(refusals);
    return ready;
  };
  return {
    problems,
    fromCamera: () => camera().then((photo) => prepareAll(photo ? [photo] : [])),
    fromFiles: () => pickFiles(FILE_MIMES).then(prepareAll),
  };
}
