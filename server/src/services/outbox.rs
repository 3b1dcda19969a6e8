//! The transactional outbox in front of the apalis queue.
//!
//! apalis can neither enqueue inside a SeaORM transaction nor delay a retry, and it keeps finished
//! tasks. So a job's payload and retry state stay here until it succeeds, and apalis receives
//! only its id.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::prelude::*;
use sea_orm::sea_query::{LockBehavior, LockType};
use sea_orm::{ExprTrait, QueryOrder, QuerySelect, QueryTrait, Set};

use crate::entities::outbox_job::{ActiveModel, Column, Entity, Job, JobKind, Model};

/// A dispatched job that no worker claimed in this time is dispatched again.
const DISPATCH_TIMEOUT: TimeDelta = TimeDelta::seconds(15);
/// For each kind, so that a backlog is not dispatched again and again.
const MAX_DISPATCHED_JOB_COUNT: u64 = 200;
/// A claimed job whose worker crashed runs again after this time.
pub const JOB_LEASE: TimeDelta = TimeDelta::minutes(5);

pub async fn enqueue_job(
    database: &impl ConnectionTrait,
    job: Job,
    run_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    let user_id = match job {
        Job::SendPasswordResetCode { user_id } => user_id,
        Job::SendEmailConfirmationCode { user_id }
        | Job::BuildExport { user_id, .. }
        | Job::RepublishRoutes { user_id } => Some(user_id),
        Job::SendEmailChangeNotice { .. }
        | Job::SendReportReminder
        | Job::SendDeletionConfirmation { .. }
        | Job::DeleteExport { .. }
        | Job::ExpireArchives
        | Job::ReassignTowns
        | Job::MatchWalks { .. }
        | Job::RunMaintenance => None,
    };
    ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user_id),
        payload: Set(job),
        run_at: Set(run_at),
        ..Default::default()
    }
    .insert(database)
    .await?;
    Ok(())
}

pub fn select_jobs(kind: JobKind) -> Select<Entity> {
    Entity::find().filter(Expr::cust("payload ->> 'kind'").eq(kind.to_string()))
}

/// Marks the oldest due jobs of `kind` as dispatched, and returns their ids.
///
/// A kind that this version does not know stays in the outbox, for a replica that does.
pub async fn dispatch_due_jobs(
    database: &DatabaseConnection,
    kind: JobKind,
    now: DateTime<Utc>,
) -> Result<Vec<Uuid>, DbErr> {
    let oldest_ids = select_jobs(kind)
        .select_only()
        .column(Column::Id)
        .filter(Column::RunAt.lte(now))
        .order_by_asc(Column::RunAt)
        .order_by_asc(Column::Id)
        .limit(MAX_DISPATCHED_JOB_COUNT)
        .lock_with_behavior(LockType::Update, LockBehavior::SkipLocked);
    let mut update = Entity::update_many()
        .col_expr(Column::DispatchedAt, now.into())
        .filter(Column::Id.in_subquery(oldest_ids.into_query()))
        .filter(
            Column::DispatchedAt
                .is_null()
                .or(Column::DispatchedAt.lte(now - DISPATCH_TIMEOUT)),
        )
        .into_query();
    let rows = database.query_all(update.returning_col(Column::Id)).await?;
    rows.iter().map(|row| row.try_get_by(0)).collect()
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
