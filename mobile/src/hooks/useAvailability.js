import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { editAvailability, pauseRequests, readAvailability } from '../api/availability';
import { refreshBookings } from '../api/bookingCache';
import { openHoursFor } from '../api/bookings';
import { haptics } from '../services/haptics';
import { showToast } from '../stores/toast';

const queryKey = ['availability'];

export const useAvailability = () => useQuery({ queryKey, queryFn: readAvailability });

function useHoursChange(mutationFn, doneText) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(hours) {
      queryClient.setQueryData(queryKey, hours);
      refreshBookings();
      haptics.success();
      showToast(doneText);
    },
  });
}

/** Its `mutate` takes a function from the stored hours to the fields that change. */
export const useEditHours = () =>
  useHoursChange(editAvailability, useTranslation().t('common.saved'));

/** Its `mutate` takes the id of the booking whose closed minutes are to open. */
export const useOpenHours = () =>
  useHoursChange(openHoursFor, useTranslation().t('availability.opened'));

export function usePauseRequests() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: pauseRequests,
    onSuccess({ paused }) {
      queryClient.setQueryData(queryKey, (hours) => hours && { ...hours, paused });
      refreshBookings();
    },
    onError: (error) => showToast(error.message, 'error'),
  });
}
