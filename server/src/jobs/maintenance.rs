//! The hourly job.

use chrono::{DurationRound, TimeDelta};
use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{Set, TransactionTrait};

use super::community::run_hourly_tasks;
use crate::crypto::SESSION_LIFETIME;
use crate::entities::groups::claim;
use crate::entities::outbox_job::Job;
use crate::entities::{data_export, mailed_code, rate_limit_counter, scheduled_run, session};
use crate::services::outbox::enqueue_job;
use crate::state::AppState;

const SCHEDULED_RUN_RETENTION: TimeDelta = TimeDelta::days(1);

/// Enqueues the current hour's jobs, unless this replica or another has already done so.
pub async fn schedule_maintenance(state: &AppState) -> anyhow::Result<()> {
    let now = state.now();
    let run = scheduled_run::ActiveModel {
        scheduled_at: Set(now.duration_trunc(TimeDelta::hours(1))?),
    };
    let transaction = state.database.begin().await?;
    let inserted_count = scheduled_run::Entity::insert(run)
        .on_conflict(OnConflict::new().do_nothing().to_owned())
        .exec_without_returning(&transaction)
        .await?;
    if inserted_count > 0 {
        enqueue_job(&transaction, Job::RunMaintenance, now).await?;
        enqueue_job(&transaction, Job::ExpireArchives, now).await?;
        enqueue_job(&transaction, Job::SendReportReminder, now).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn run_maintenance(state: &AppState) -> anyhow::Result<()> {
    let database = &state.database;
    let now = state.now();
    delete_rows_until::<claim::Entity>(database, claim::Column::ExpiresAt, now).await?;
    delete_rows_until::<data_export::Entity>(database, data_export::Column::ExpiresAt, now).await?;
    delete_rows_until::<mailed_code::Entity>(database, mailed_code::Column::ExpiresAt, now).await?;
    delete_rows_until::<rate_limit_counter::Entity>(
        database,
        rate_limit_counter::Column::ExpiresAt,
        now,
    )
    .await?;
    delete_rows_until::<session::Entity>(
        database,
        session::Column::CreatedAt,
        now - SESSION_LIFETIME,
    )
    .await?;
    delete_rows_until::<scheduled_run::Entity>(
        database,
        scheduled_run::Column::ScheduledAt,
        now - SCHEDULED_RUN_RETENTION,
    )
    .await?;
    purge_queue(database).await?;
    run_hourly_tasks(state, now).await?;
    Ok(())
}

async fn delete_rows_until<E: EntityTrait>(
    database: &DatabaseConnection,
    column: E::Column,
    cutoff: DateTimeUtc,
) -> Result<(), DbErr> {
    E::delete_many()
        .filter(column.lte(cutoff))
        .exec(database)
        .await?;
    Ok(())
}

/// apalis never deletes its rows. The outbox dispatches an unfinished job again, so none is lost.
async fn purge_queue(database: &DatabaseConnection) -> Result<(), DbErr> {
    let sql = "
        DELETE FROM apalis.jobs WHERE run_at < now() - interval '1 hour';
        DELETE FROM apalis.workers WHERE last_seen < now() - interval '1 day';";
    database.execute_unprepared(sql).await?;
    Ok(())
}
