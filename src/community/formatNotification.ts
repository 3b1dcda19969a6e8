import type { CommunityNotification } from '../api/generated';
import { i18n } from '../locales/i18n';
import type { CommunityMessage } from '../services/notifications';
import {
  formatDistance,
  formatInteger,
  type DistanceUnit,
} from '../utils/format';

export function formatNotification(
  notification: CommunityNotification,
  unit: DistanceUnit,
): CommunityMessage {
  switch (notification.kind) {
    case 'weekly_result': {
      const thanks = i18n.t('community.notifications.weeklyThanks', {
        count: notification.walks,
        distance: formatDistance(notification.distance_m, unit, 1),
      });
      const score = i18n.t('community.notifications.weeklyScore', {
        points: formatInteger(notification.points),
        rank: formatInteger(notification.rank),
      });
      return {
        title: i18n.t('community.notifications.weeklyTitle'),
        body: notification.points > 0 ? `${thanks} ${score}` : thanks,
        target: 'leaderboard',
      };
    }
    case 'county_completed': {
      const { county } = notification;
      return {
        title: i18n.t('community.notifications.countyTitle', { county }),
        body: i18n.t('community.notifications.countyBody', { county }),
        target: `county:${county}`,
      };
    }
    case 'town_milestone':
      return {
        title: i18n.t('community.notifications.milestoneTitle', {
          townCount: formatInteger(notification.town_count),
        }),
        body: i18n.t('community.notifications.milestoneBody', {
          town: notification.town,
        }),
        target: 'acrossIreland',
      };
  }
}
