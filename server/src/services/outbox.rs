//! The transactional outbox in front of the apalis queue.
//!
//! apalis can neither enqueue inside a SeaORM transaction nor delay a retry, and it keeps finished
//! tasks. So a job's payload and retry state stay here until it succeeds, and apalis receives
//! only its id.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::prelude::*;
use sea_orm::{ExprTrait, Set};

use crate::entities::outbox_job::{ActiveModel, Column, Entity, Job, Model};

/// A dispatched job that no worker claimed in this time is dispatched again.
const DISPATCH_TIMEOUT: TimeDelta = TimeDelta::seconds(15);
/// A claimed job whose worker crashed runs again after this time.
pub const JOB_LEASE: TimeDelta = TimeDelta::minutes(5);

pub async fn enqueue_job(
    database: &impl ConnectionTrait,
    job: Job,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let user_id = match job {
        Job::SendPasswordResetCode { user_id } => user_id,
        Job::BuildExport { user_id, .. } => Some(user_id),
        Job::SendDeletionConfirmation { .. } | Job::DeleteExport { .. } | Job::RunMaintenance => {
            None
        }
    };
    ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user_id),
        payload: Set(job),
        run_at: Set(now),
        ..Default::default()
    }
    .insert(database)
    .await?;
    Ok(())
}

/// Marks the jobs that are due as dispatched, and returns their ids.
pub async fn dispatch_due_jobs(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<Vec<Uuid>, DbErr> {
    let jobs = Entity::update_many()
        .col_expr(Column::DispatchedAt, now.into())
        .filter(Column::RunAt.lte(now))
        .filter(
            Column::DispatchedAt
                .is_null()
                .or(Column::DispatchedAt.lte(now - DISPATCH_TIMEOUT)),
        )
        .exec_with_returning(database)
        .await?;
    Ok(jobs.into_iter().map(|job| job.id).collect())
}

/// Leases the job to the caller. Returns `None` if it is finished, leased or not due.
pub async fn claim_job(
    database: &DatabaseConnection,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Option<Model>, DbErr> {
    let mut jobs = Entity::update_many()
        .set(ActiveModel {
            run_at: Set(now + JOB_LEASE),
            dispatched_at: Set(None),
            ..Default::default()
        })
        .col_expr(
            Column::AttemptCount,
            Column::AttemptCount.into_expr().add(1),
        )
        .filter(Column::Id.eq(job_id))
        .filter(Column::RunAt.lte(now))
        .exec_with_returning(database)
        .await?;
    Ok(jobs.pop())
}

pub async fn reschedule_job(
    database: &DatabaseConnection,
    job_id: Uuid,
    run_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    Entity::update_many()
        .col_expr(Column::RunAt, run_at.into())
        .filter(Column::Id.eq(job_id))
        .exec(database)
        .await?;
    Ok(())
}

pub async fn delete_job(database: &DatabaseConnection, job_id: Uuid) -> Result<(), DbErr> {
    Entity::delete_by_id(job_id).exec(database).await?;
    Ok(())
}
