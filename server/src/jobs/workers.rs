//! The background work of each replica: periodic tasks, and an apalis consumer for each kind of job.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use futures_util::future::join_all;
use futures_util::{FutureExt, TryFutureExt};
use sea_orm::DbErr;
use strum::VariantArray;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::maintenance::schedule_maintenance;
use super::run_job;
use crate::entities::outbox_job::JobKind;
use crate::services::community::coverage::apply_queued_coverage_changes;
use crate::services::outbox::dispatch_due_jobs;
use crate::state::AppState;

const MAX_CONCURRENT_JOBS_PER_KIND: usize = 2;
/// Consumers poll, because with `LISTEN` each would hold a connection.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const COVERAGE_INTERVAL: Duration = Duration::from_secs(5);
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// Runs every worker until `shutdown` is cancelled.
pub async fn run_workers(state: AppState, shutdown: CancellationToken) {
    let (state, shutdown) = (&state, &shutdown);
    let consumers = JobKind::VARIANTS.iter().map(|&kind| {
        supervise_worker(shutdown, move || {
            run_consumer(kind, state.clone(), shutdown.clone())
        })
    });
    let scheduler = repeat_task("queue due jobs", POLL_INTERVAL, || queue_due_jobs(state));
    let coverage_recovery = repeat_task("apply coverage changes", COVERAGE_INTERVAL, || {
        apply_queued_coverage_changes(&state.database).err_into()
    });
    tokio::join!(
        shutdown.run_until_cancelled(scheduler),
        shutdown.run_until_cancelled(coverage_recovery),
        join_all(consumers),
    );
}

/// Restarts the worker whenever it stops, as it does on any database error.
async fn supervise_worker<F>(shutdown: &CancellationToken, run_worker: impl Fn() -> F)
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    while !shutdown.is_cancelled() {
        let result = tokio::spawn(run_worker()).await;
        if let Err(error) = result.unwrap_or_else(|panic| Err(panic.into())) {
            tracing::warn!("a job worker stopped: {error}");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

/// A run that takes longer than `delay` only postpones the next one.
async fn repeat_task<F>(description: &str, delay: Duration, run_task: impl Fn() -> F)
where
    F: Future<Output = anyhow::Result<()>>,
{
    loop {
        if let Err(error) = run_task().await {
            tracing::warn!("cannot {description}: {error}");
        }
        tokio::time::sleep(delay).await;
    }
}

async fn run_consumer(
    kind: JobKind,
    state: AppState,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    // apalis refuses a name that is still registered, so each start takes a new one.
    WorkerBuilder::new(format!("{kind}-{}", Uuid::new_v4()))
        .backend(create_queue(&state, kind).poll_with_interval(POLL_INTERVAL))
        .concurrency(MAX_CONCURRENT_JOBS_PER_KIND)
        .data(state)
        .build(handle_job)
        .run_until(shutdown.cancelled_owned().map(Ok::<_, WorkerError>))
        .await?;
    Ok(())
}

fn create_queue(state: &AppState, kind: JobKind) -> PostgresStorage<Uuid> {
    let config = Config::default()
        .queue(kind.to_string())
        .batch_size(MAX_CONCURRENT_JOBS_PER_KIND);
    PostgresStorage::new(state.database.get_postgres_connection_pool()).with_config(config)
}

async fn queue_due_jobs(state: &AppState) -> anyhow::Result<()> {
    schedule_maintenance(state).await?;
    for &kind in JobKind::VARIANTS {
        let job_ids = dispatch_due_jobs(&state.database, kind, state.now()).await?;
        create_queue(state, kind).push_bulk(job_ids).await?;
    }
    Ok(())
}

async fn handle_job(job_id: Uuid, state: Data<AppState>) -> Result<(), DbErr> {
    run_job(&state, job_id).await
}
