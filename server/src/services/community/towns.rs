use std::collections::HashSet;

use chrono::{DateTime, Utc};
use sea_orm::{
    ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, QueryOrder, SelectExt, raw_sql,
};
use uuid::Uuid;

use super::notifications::{create_notification_row, insert_notifications};
use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::domain::community::milestones::find_milestones;
use crate::entities::community::town_coverage;
use crate::entities::outbox_job::JobKind;
use crate::error::ApiResult;
use crate::schemas::community::Town;
use crate::services::outbox::select_jobs;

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
            radius_m: town.radius_m,
            covered: town.last_walked_on.is_some_and(|date| date >= window_start),
        })
        .collect())
}

/// Returns the names of the towns that only `route_ids` cover, and queues the milestones that
/// those towns reach.
pub(super) async fn announce_newly_covered_towns(
    transaction: &DatabaseTransaction,
    route_ids: Vec<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<Vec<String>> {
    // While routes are being republished, a town that looks uncovered may not be.
    if find_exclusive_town_ids(transaction, route_ids.clone(), now)
        .await?
        .is_empty()
        || select_jobs(JobKind::RepublishRoutes)
            .exists(transaction)
            .await?
    {
        return Ok(Vec::new());
    }
    // Of two concurrent routes through an uncovered town, only the first to commit covers it.
    transaction
        .execute_unprepared("SELECT pg_advisory_xact_lock(hashtext('turas_new_towns'))")
        .await?;
    let town_ids = find_exclusive_town_ids(transaction, route_ids, now).await?;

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

async fn find_exclusive_town_ids(
    transaction: &DatabaseTransaction,
    route_ids: Vec<Uuid>,
    now: DateTime<Utc>,
) -> Result<HashSet<i32>, DbErr> {
    let window_start = get_window_start(now, PUBLIC_DAYS);
    let statement = raw_sql!(
        Postgres,
        "SELECT town_id FROM route_towns AS added
         WHERE route_id = ANY ({route_ids})
         GROUP BY town_id
         HAVING (
             SELECT walked_on FROM route_towns
             WHERE town_id = added.town_id AND walked_on >= {window_start}
                 AND route_id NOT IN (SELECT unnest({route_ids}))
             ORDER BY walked_on DESC
             LIMIT 1
         ) IS NULL"
    );
    let rows = transaction.query_all_raw(statement).await?;
    rows.iter().map(|row| row.try_get_by("town_id")).collect()
}
