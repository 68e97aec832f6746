import { qualificationsApi } from '../api/qualifications';
import { useCollection } from './useCollection';

export const useQualifications = () => useCollection('qualifications', qualificationsApi);
