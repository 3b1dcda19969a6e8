//! Trims stored walks, shared or not and whatever the profile says.
//!
//! A walk's trimming is a function of its track and the account's zones, so it is not stored. It
//! changes only with an adjustment, or when a zone becomes recurring. Callers hold the user's row
//! lock.

use std::sync::Arc;

use anyhow::Context;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, QueryOrder, QuerySelect, QueryTrait, Set};

use super::tracks::{WalkTrack, load_tracks};
use super::zones::{load_or_create_zones, store_endpoints};
use crate::concurrency::run_blocking;
use crate::domain::community::trimming::{Track, ZoneSet};
use crate::domain::community::viewport::BoundingBox;
use crate::entities::community::{walk_bounds, zone_backfill};
use crate::entities::walk;
use crate::error::ApiResult;
use crate::services::walks::split_into_batches;

/// The trimmed lines are `zones.clip_lines(&track.lines)`.
pub struct WalkTrimming {
    pub walk: walk::Model,
    pub track: Track,
    /// The zones of the track's endpoints, and the recurring zones at which it calls.
    pub zones: ZoneSet,
}

/// `batch` comes from [`split_into_batches`], or is a single walk.
pub async fn load_trimmings(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    batch: &[walk::Model],
) -> ApiResult<Vec<WalkTrimming>> {
    backfill_zones(transaction, user_id).await?;
    let tracks = load_tracks(transaction, batch).await?;
    let account_zones = load_or_create_zones(transaction, user_id, &tracks).await?;
    let select_zones = move |WalkTrack { walk, track }| {
        let zones = account_zones.select_for_track(&track)?;
        Some(WalkTrimming { walk, track, zones })
    };
    let trimmings: Option<_> =
        run_blocking(|| tracks.into_iter().map(select_zones).collect()).await?;
    Ok(trimmings.context("an endpoint has no privacy zone")?)
}

/// Adds the endpoints of new walks to the account. Returns the zones that became recurring.
pub async fn register_tracks(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    batch: &[walk::Model],
) -> ApiResult<ZoneSet> {
    let tracks = load_tracks(transaction, batch).await?;
    let bounds_rows = tracks.iter().filter_map(|WalkTrack { walk, track }| {
        let bounds = track.calculate_bounds()?;
        Some(walk_bounds::ActiveModel {
            walk_id: Set(walk.id),
            west: Set(bounds.west),
            south: Set(bounds.south),
            east: Set(bounds.east),
            north: Set(bounds.north),
        })
    });
    walk_bounds::Entity::insert_many(bounds_rows)
        .on_conflict_do_nothing()
        .exec_without_returning(transaction)
        .await?;
    store_endpoints(transaction, user_id, &tracks).await
}

/// Registers the account's walks from version 1.0.0, unless that is done.
pub async fn backfill_zones(transaction: &DatabaseTransaction, user_id: Uuid) -> ApiResult<()> {
    let deletion = zone_backfill::Entity::delete_by_id(user_id).exec(transaction);
    if deletion.await?.rows_affected == 0 {
        return Ok(());
    }
    let walks = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .order_by_asc(walk::Column::StartedAt)
        .all(transaction)
        .await?;
    for batch in split_into_batches(&walks) {
        register_tracks(transaction, user_id, batch).await?;
    }
    Ok(())
}

/// Returns those of `walks` that `recurring_zones` trim because the walk calls at one.
pub async fn find_calling_walks(
    transaction: &DatabaseTransaction,
    walks: Select<walk::Entity>,
    recurring_zones: &ZoneSet,
) -> ApiResult<Vec<walk::Model>> {
    if recurring_zones.is_empty() {
        return Ok(Vec::new());
    }
    let nearby_walks = find_nearby_walks(transaction, walks, recurring_zones).await?;
    let recurring_zones = Arc::new(recurring_zones.clone());
    let mut calling_walks = Vec::new();
    for batch in split_into_batches(&nearby_walks) {
        let tracks = load_tracks(transaction, batch).await?;
        let zones = recurring_zones.clone();
        let filter_walks = move || {
            let calling_tracks = tracks
                .into_iter()
                .filter(|walk| !zones.find_called_zones(&walk.track).is_empty());
            Vec::from_iter(calling_tracks.map(|track| track.walk))
        };
        calling_walks.extend(run_blocking(filter_walks).await?);
    }
    Ok(calling_walks)
}

async fn find_nearby_walks(
    transaction: &DatabaseTransaction,
    walks: Select<walk::Entity>,
    zones: &ZoneSet,
) -> Result<Vec<walk::Model>, DbErr> {
    let walk_ids = walks.select_only().column(walk::Column::Id).into_query();
    let rows = walk_bounds::Entity::find()
        .filter(walk_bounds::Column::WalkId.in_subquery(walk_ids))
        .all(transaction)
        .await?;
    let nearby_rows = rows.iter().filter(|row| {
        zones.can_be_called_within(BoundingBox {
            west: row.west,
            south: row.south,
            east: row.east,
            north: row.north,
        })
    });
    walk::Entity::find()
        .filter(walk::Column::Id.eq_any(nearby_rows.map(|row| row.walk_id)))
        .all(transaction)
        .await
}
