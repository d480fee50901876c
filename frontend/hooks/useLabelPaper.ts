import { useEffect, useState } from 'react';
import { useShop } from '../context/account';
import { userStorage } from '../services/user-storage';
import { LABEL_PAPERS, type LabelPaperName } from '../utils/documents/labels';
import { sheetOf } from '../utils/documents/paper';

const STORED_AS = 'label-paper';
export const LABEL_PAPER_NAMES = Object.keys(LABEL_PAPERS) as LabelPaperName[];

/** The labels that this device last printed on. */
export function useLabelPaper(): [LabelPaperName, (name: LabelPaperName) => void] {
  const usual = sheetOf(useShop()) === 'letter' ? 'letter_30' : 'a4_24';
  const [chosen, setChosen] = useState<LabelPaperName>();
  useEffect(() => {
    void userStorage
      .getItem(STORED_AS)
      .then((stored) =>
        setChosen((now) => now ?? LABEL_PAPER_NAMES.find((name) => name === stored)),
      );
  }, []);

  function choose(name: LabelPaperName): void {
    setChosen(name);
    void userStorage.setItem(STORED_AS, name);
  }
  return [chosen ?? usual, choose];
}
