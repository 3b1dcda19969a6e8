//! The two apalis workers of each replica: a scheduler that queues due jobs, and their consumer.

use std::time::Duration;

use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use apalis_postgres::{Config, PostgresStorage};
use cron::Schedule;
use futures_util::FutureExt;
use sea_orm::DbErr;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::maintenance::schedule_maintenance;
use super::run_job;
use crate::services::outbox::dispatch_due_jobs;
use crate::state::AppState;

const QUEUE_NAME: &str = "turas";
const EVERY_SECOND: &str = "* * * * * *";
const MAX_CONCURRENT_JOBS: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// Runs both workers until `shutdown` is cancelled.
pub async fn run_workers(state: AppState, shutdown: CancellationToken) {
    tokio::join!(
        supervise_worker(&shutdown, || run_scheduler(state.clone(), shutdown.clone())),
        supervise_worker(&shutdown, || run_consumer(state.clone(), shutdown.clone())),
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

async fn run_scheduler(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    WorkerBuilder::new("scheduler")
        .backend(CronScheduler::new(EVERY_SECOND.parse::<Schedule>()?))
        .concurrency(1)
        .data(state)
        .build(handle_tick)
        .run_until(shutdown.cancelled_owned().map(Ok::<_, WorkerError>))
        .await?;
    Ok(())
}

async fn run_consumer(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    // apalis refuses a name that is still registered, so each start takes a new one.
    WorkerBuilder::new(format!("consumer-{}", Uuid::new_v4()))
        .backend(create_queue(&state).with_pubsub())
        .concurrency(MAX_CONCURRENT_JOBS)
        .data(state)
        .build(handle_job)
        .run_until(shutdown.cancelled_owned().map(Ok::<_, WorkerError>))
        .await?;
    Ok(())
}

fn create_queue(state: &AppState) -> PostgresStorage<Uuid> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .batch_size(MAX_CONCURRENT_JOBS);
    PostgresStorage::new(state.database.get_postgres_connection_pool()).with_config(config)
}

async fn handle_tick(_tick: Tick, state: Data<AppState>) {
    if let Err(error) = queue_due_jobs(&state).await {
        tracing::warn!("cannot queue due jobs: {error}");
    }
}

async fn queue_due_jobs(state: &AppState) -> anyhow::Result<()> {
    schedule_maintenance(state).await?;
    let job_ids = dispatch_due_jobs(&state.database, state.now()).await?;
    create_queue(state).push_bulk(job_ids).await?;
    Ok(())
}

async fn handle_job(job_id: Uuid, state: Data<AppState>) -> Result<(), DbErr> {
    run_job(&state, job_id).await
}
