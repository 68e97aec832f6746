import { collectionAt } from './collection';

export const qualificationsApi = collectionAt('/qualifications');
