import {
  type NotificationChoices,
  notificationChoices,
} from '../../redux/features/notifications/alertRules';
import { useAppDispatch, useAppSelector } from '../redux';

export function useNotificationChoices(): {
  choices: NotificationChoices;
  toggle(name: keyof NotificationChoices): void;
} {
  const dispatch = useAppDispatch();
  const choices = useAppSelector(notificationChoices.select);
  return {
    choices,
    toggle: name =>
      dispatch(notificationChoices.set({ ...choices, [name]: !choices[name] })),
  };
}
