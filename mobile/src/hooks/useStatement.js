import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readStatementCsv, readStatementPage } from '../api/money';
import { shareFile } from '../services/shareFile';
import { sharePdf } from '../services/sharePdf';

const SHARE_AS = {
  csv: async (month, name) =>
    shareFile({ name, type: 'text/csv', bytes: await readStatementCsv(month) }),
  pdf: async (month, name) => sharePdf({ name, html: await readStatementPage(month) }),
};

/** Its `mutate` takes `csv` or `pdf` and hands over the statement of `month`. */
export function useStatement(month) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (kind) =>
      SHARE_AS[kind](month, `statement-${month}.${kind}`).catch((error) => {
        throw 'status' in error ? error : new Error(t('statement.notShared'));
      }),
  });
}
