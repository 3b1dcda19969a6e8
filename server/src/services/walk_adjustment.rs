//! Stores a walk's adjusted range with the statistics that follow from it.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, Set};

use super::walks::load_segments;
use crate::concurrency::run_blocking;
use crate::domain::walk::{Adjustment, calculate_statistics};
use crate::entities::community::walk_endpoint;
use crate::entities::walk;
use crate::error::ApiResult;

/// After a change, the caller updates the scores, streets and zones, as for a new walk.
pub async fn store_adjustment(
    transaction: &DatabaseTransaction,
    walk: walk::Model,
    adjustment: Adjustment,
    now: DateTime<Utc>,
) -> ApiResult<walk::Model> {
    if adjustment == Adjustment::from(&walk) {
        return Ok(walk);
    }
    let segments = load_segments(transaction, &walk).await?;
    adjustment.check_range(&segments)?;
    let statistics = run_blocking(move || -> ApiResult<_> {
        let segments = adjustment
            .crop_segments(&segments)
            .map_err(anyhow::Error::from)?;
        // The date stays, so the time zone has no effect.
        Ok(calculate_statistics(&segments, Tz::UTC, now)?)
    })
    .await??;
    walk_endpoint::Entity::delete_many()
        .filter(walk_endpoint::Column::WalkId.eq(walk.id))
        .exec(transaction)
        .await?;

    let qualifying = statistics.is_qualifying(walk.source);
    let mut changes = walk.into_active_model();
    changes.adjusted_started_at = Set(adjustment.started_at);
    changes.adjusted_ended_at = Set(adjustment.ended_at);
    changes.started_at = Set(statistics.started_at);
    changes.ended_at = Set(statistics.ended_at);
    changes.moving_seconds = Set(statistics.moving_seconds);
    changes.distance_m = Set(statistics.distance_m);
    changes.qualifying = Set(qualifying);
    changes.points = Set(0);
    changes.has_daily_bonus = Set(false);
    Ok(changes.update(transaction).await?)
}
