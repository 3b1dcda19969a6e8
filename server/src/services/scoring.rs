use chrono::{Days, NaiveDate};
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, Set};

use crate::domain::scoring::{QualifyingWalk, score_walks};
use crate::entities::walk;

/// Overlapping walks start within 12 hours of each other, in time zones up to 26 hours apart.
const MAX_OVERLAP_DATE_DIFFERENCE: Days = Days::new(2);

/// Updates every score that adding or deleting a walk on `date` can change.
///
/// The caller must hold the user's row lock.
pub async fn rescore_walks(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    date: NaiveDate,
) -> Result<(), DbErr> {
    let first_date = date - MAX_OVERLAP_DATE_DIFFERENCE;
    let last_date = date + MAX_OVERLAP_DATE_DIFFERENCE;
    // The affected walks' scores depend in turn on the walks that overlap them.
    let walks = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(walk::Column::Qualifying.eq(true))
        .filter(walk::Column::LocalDate.between(
            first_date - MAX_OVERLAP_DATE_DIFFERENCE,
            last_date + MAX_OVERLAP_DATE_DIFFERENCE,
        ))
        .all(transaction)
        .await?;
    let scores = score_walks(walks.iter().map(QualifyingWalk::from).collect());

    for walk in walks {
        let score = scores[&walk.local_id];
        let has_changed =
            walk.points != score.points || walk.has_daily_bonus != score.has_daily_bonus;
        if has_changed && (first_date..=last_date).contains(&walk.local_date) {
            let mut changes = walk.into_active_model();
            changes.points = Set(score.points);
            changes.has_daily_bonus = Set(score.has_daily_bonus);
            changes.update(transaction).await?;
        }
    }
    Ok(())
}

impl From<&walk::Model> for QualifyingWalk {
    fn from(walk: &walk::Model) -> Self {
        Self {
            local_id: walk.local_id,
            local_date: walk.local_date,
            started_at: walk.started_at,
            ended_at: walk.ended_at,
            distance_m: walk.distance_m,
        }
    }
}
