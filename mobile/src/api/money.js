import { collectionAt } from './collection';
import { readFileBytes } from './files';
import { http } from './http';
import { postOnce } from './postOnce';

export const readWallet = () => http.get('/wallet');
export const listReleases = (cursor) => http.get('/wallet/releases', { params: { cursor } });

export const readEarnings = (params) => http.get('/earnings', { params });
export const readExpectedEarnings = () => http.get('/earnings/expected');

export const listTransactions = (params) => http.get('/transactions', { params });
export const readTransaction = (id) => http.get(`/transactions/${encodeURIComponent(id)}`);

export const listSettlements = (cursor) => http.get('/settlements', { params: { cursor } });
export const readSettlement = (id) => http.get(`/settlements/${encodeURIComponent(id)}`);
export const requestSettlement = (request) => postOnce('/settlements', request);

export const bankAccountsApi = collectionAt('/bank-accounts');

export const readStatementCsv = (month) => readFileBytes(`/statements/${month}.csv`);
export const readStatementPage = (month) => http.get(`/statements/${month}.html`);
