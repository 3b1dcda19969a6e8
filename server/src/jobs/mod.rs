//! Background jobs and their retry policy. A job runs at least once, so each is idempotent.

mod archive;
pub mod community;
mod exports;
mod mail;
pub mod maintenance;
mod streets;
pub mod workers;

use std::time::Duration;

use anyhow::ensure;
use chrono::TimeDelta;
use sea_orm::DbErr;
use uuid::Uuid;

use crate::clients::PermanentFailure;
use crate::entities::data_export;
use crate::entities::outbox_job::{self, Job, JobKind};
use crate::services::community::publishing::republish_routes;
use crate::services::community::route_towns::reassign_towns;
use crate::services::outbox::{claim_job, delete_job, reschedule_job};
use crate::state::AppState;

/// Shorter than the outbox's lease, so that two attempts never run together.
const JOB_TIMEOUT: Duration = Duration::from_mins(4);
const INITIAL_RETRY_DELAY: TimeDelta = TimeDelta::seconds(5);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(10);

/// Makes one attempt at the job, unless another worker has claimed it.
#[tracing::instrument(name = "job", skip(state))]
pub async fn run_job(state: &AppState, job_id: Uuid) -> Result<(), DbErr> {
    let Some(job) = claim_job(&state.database, job_id, state.now()).await? else {
        return Ok(());
    };
    match attempt_job(state, &job).await {
        Ok(()) => {
            tracing::info!(kind = %JobKind::from(&job.payload), "job succeeded");
            delete_job(&state.database, job.id).await
        }
        Err(error) => handle_failure(state, job, error).await,
    }
}

async fn attempt_job(state: &AppState, job: &outbox_job::Model) -> anyhow::Result<()> {
    // A job that crashes the process never reaches `handle_failure`, and would be retried forever.
    let max_attempts = get_max_attempts(JobKind::from(&job.payload));
    ensure!(
        job.attempt_count <= max_attempts,
        "the lease of attempt {max_attempts} expired"
    );
    tokio::time::timeout(JOB_TIMEOUT, execute_job(state, &job.payload)).await?
}

async fn execute_job(state: &AppState, job: &Job) -> anyhow::Result<()> {
    match job {
        Job::SendPasswordResetCode {
            user_id: Some(user_id),
        } => mail::send_password_reset_code(state, *user_id).await,
        Job::SendPasswordResetCode { user_id: None } => Ok(()),
        Job::SendEmailConfirmationCode { user_id } => {
            mail::send_email_confirmation_code(state, *user_id).await
        }
        Job::SendEmailChangeNotice { previous_email } => {
            mail::send_email_change_notice(state, previous_email).await
        }
        Job::SendReportReminder => mail::send_report_reminder(state).await,
        Job::SendDeletionConfirmation { email } => {
            mail::send_deletion_confirmation(state, email).await
        }
        Job::BuildExport { user_id, export_id } => {
            exports::build_export(state, *user_id, *export_id).await
        }
        Job::DeleteExport { export_id } => state.storage.delete_archive(*export_id).await,
        Job::ExpireArchives => exports::expire_archives(state).await,
        Job::RepublishRoutes { user_id } => Ok(republish_routes(state, *user_id).await?),
        Job::ReassignTowns => Ok(reassign_towns(&state.database).await?),
        Job::MatchWalks {
            import_id,
            after_walk_id,
        } => streets::match_walks(state, *import_id, *after_walk_id).await,
        Job::RunMaintenance => maintenance::run_maintenance(state).await,
    }
}

async fn handle_failure(
    state: &AppState,
    job: outbox_job::Model,
    error: anyhow::Error,
) -> Result<(), DbErr> {
    let kind = JobKind::from(&job.payload);
    let attempt_count = job.attempt_count;
    if attempt_count < get_max_attempts(kind) && !error.is::<PermanentFailure>() {
        tracing::warn!(
            %kind,
            attempt_count,
            "job failed and will be retried: {error:#}"
        );
        let run_at = state.now() + calculate_retry_delay(attempt_count);
        return reschedule_job(&state.database, job.id, run_at).await;
    }
    tracing::error!(%kind, attempt_count, "job failed permanently: {error:#}");
    if let Job::BuildExport { export_id, .. } = job.payload {
        exports::finish_export(state, export_id, data_export::Status::Failed).await?;
    }
    delete_job(&state.database, job.id).await
}

fn get_max_attempts(kind: JobKind) -> i32 {
    match kind {
        // About 40 minutes. The user can repeat the request, or the job runs every hour.
        JobKind::SendPasswordResetCode
        | JobKind::SendEmailConfirmationCode
        | JobKind::SendReportReminder
        | JobKind::BuildExport
        | JobKind::ExpireArchives
        | JobKind::RunMaintenance => 11,
        // About 3 days, which bounds how long a deleted user's email is kept.
        JobKind::SendDeletionConfirmation | JobKind::SendEmailChangeNotice => 400,
        // Nothing would repeat these, however long an outage lasts.
        JobKind::DeleteExport
        | JobKind::RepublishRoutes
        | JobKind::ReassignTowns
        | JobKind::MatchWalks => i32::MAX,
    }
}

fn calculate_retry_delay(attempt_count: i32) -> TimeDelta {
    let factor = 2_i32.saturating_pow(attempt_count.unsigned_abs() - 1);
    MAX_RETRY_DELAY.min(INITIAL_RETRY_DELAY * factor)
}
