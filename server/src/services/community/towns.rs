use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DatabaseTransaction, EntityTrait, QueryOrder, raw_sql};
use uuid::Uuid;

use super::notifications::{create_notification_row, insert_notifications};
use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::domain::community::milestones::find_milestones;
use crate::entities::community::town_coverage;
use crate::error::ApiResult;
use crate::schemas::community::Town;

pub async fn list_towns(
    database: &impl ConnectionTrait,
    now: DateTime<Utc>,
) -> ApiResult<Vec<Town>> {
    let window_start = get_window_start(now, PUBLIC_DAYS);
    let towns = town_coverage::Entity::find()
        .order_by_asc(town_coverage::Column::County)
        .order_by_asc(town_coverage::Column::Name)
        .all(database)
        .await?;
    Ok(towns
        .into_iter()
        .map(|town| Town {
            id: town.id,
            name: town.name,
            county: town.county,
            lat: town.lat,
            lng: town.lng,
            covered: town.last_walked_on.is_some_and(|date| date >= window_start),
        })
        .collect())
}

/// Returns the names of the towns that only `route_ids` cover, and queues the milestones that
/// those towns reach. The caller holds the community lock.
pub(super) async fn announce_newly_covered_towns(
    transaction: &DatabaseTransaction,
    route_ids: Vec<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<Vec<String>> {
    let window_start = get_window_start(now, PUBLIC_DAYS);
    let query = raw_sql!(
        Postgres,
        "SELECT town_id FROM route_towns AS added
         WHERE route_id = ANY ({route_ids})
         GROUP BY town_id
         HAVING NOT EXISTS (
             SELECT FROM route_towns
             WHERE town_id = added.town_id AND walked_on >= {window_start}
                 AND route_id <> ALL ({route_ids})
         )"
    );
    let rows = transaction.query_all_raw(query).await?;
    let town_ids = rows
        .iter()
        .map(|row| row.try_get_by("town_id"))
        .collect::<Result<Vec<i32>, _>>()?;
    if town_ids.is_empty() {
        return Ok(Vec::new());
    }

    let towns = list_towns(transaction, now).await?;
    let new_towns: Vec<_> = towns
        .iter()
        .filter(|town| town_ids.contains(&town.id))
        .collect();
    let notifications: Vec<_> = find_milestones(&towns, &new_towns)
        .into_iter()
        .map(|milestone| create_notification_row(None, milestone.key, &milestone.notification, now))
        .collect();
    insert_notifications(transaction, &notifications).await?;
    Ok(new_towns.iter().map(|town| town.name.clone()).collect())
}
