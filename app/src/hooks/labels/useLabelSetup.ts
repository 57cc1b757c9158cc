import { LABEL_STOCKS, labelSetupSchema, type LabelSetup, type StockName } from '@fmm/core';
import { useState } from 'react';
import { formErrors } from '../../utils/form-errors';
import { usePreference } from '../usePreference';

type Offset = Record<'right' | 'down', number | null>;
type Typed = Offset & { start: number | null };

const NO_OFFSETS: Partial<Record<StockName, Offset>> = {};

/** The stock and each stock's offset belong to the printer, so this device remembers them. */
export function useLabelSetup() {
  const [stockName, saveStock] = usePreference<StockName>('label-stock', 'l7160');
  const [offsets, saveOffsets] = usePreference('label-offsets', NO_OFFSETS);
  const [start, setStart] = useState<number | null>(1);
  const offset = offsets[stockName] ?? { right: 0, down: 0 };
  const typed: Typed = { start, ...offset };
  const errors = formErrors<Typed>(labelSetupSchema(LABEL_STOCKS[stockName]), typed);
  const usable = (name: keyof Typed) => (errors[name] ? null : typed[name]);
  const setup: LabelSetup = {
    stock: LABEL_STOCKS[stockName],
    start: usable('start') ?? 1,
    right: usable('right') ?? 0,
    down: usable('down') ?? 0,
  };
  return {
    setup,
    valid: Object.keys(errors).length === 0,
    stockName,
    chooseStock(name: StockName) {
      saveStock(name);
      setStart(1);
    },
    /** The props of a number input. */
    input: (name: keyof Typed) => ({
      value: typed[name],
      error: errors[name],
      onChange: (value: number | null) =>
        name === 'start' ? setStart(value) : saveOffsets({ ...offsets, [stockName]: { ...offset, [name]: value } }),
    }),
  };
}

export type LabelChoices = ReturnType<typeof useLabelSetup>;
