import type { Message, Params } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { retold } from '../../language/translate';

/** Beside an English `title`, where the system wrote that and nobody has changed it since. */
export interface TitleCode {
  titleCode: string | null;
  titleParams: Params | null;
}

export interface DescriptionCode {
  descriptionCode: string | null;
  descriptionParams: Params | null;
}

export const NO_TITLE_CODE: TitleCode = { titleCode: null, titleParams: null };
export const NO_DESCRIPTION_CODE: DescriptionCode = { descriptionCode: null, descriptionParams: null };

export function storedTitle(words: string | Message): TitleCode & { title: string } {
  const { reason, reasonCode, reasonParams } = storedReason(words);
  return { title: reason, titleCode: reasonCode, titleParams: reasonParams };
}

export function storedDescription(words: string | Message): DescriptionCode & { description: string } {
  const { reason, reasonCode, reasonParams } = storedReason(words);
  return { description: reason, descriptionCode: reasonCode, descriptionParams: reasonParams };
}

/** The title of an order or a maintenance record, in the language being spoken. */
export const titleOf = ({ title, titleCode, titleParams }: TitleCode & { title: string }): string =>
  retold(title, titleCode, titleParams);

export const descriptionOf = (order: DescriptionCode & { description: string }): string =>
  retold(order.description, order.descriptionCode, order.descriptionParams);
