import {create} from 'zustand';

import type {LocalNotification, ScheduledNotification} from '@veduta/app/services/notificationCenter';

interface NotificationState {
  /** Earliest first. */
  scheduled: ScheduledNotification[];
  /** Newest first. It stays empty on a phone, whose system shows them. */
  delivered: LocalNotification[];
  /** The latest calls of `Push`, oldest first. */
  pushCalls: string[];
}

export const useNotificationState = create<NotificationState>(() => ({scheduled: [], delivered: [], pushCalls: []}));
