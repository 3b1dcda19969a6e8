//! Start-up and graceful shutdown of the HTTP listener and the job workers.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use chrono::Utc;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::clients::database::{connect_database, migrate_database};
use crate::config::Config;
use crate::jobs::workers::run_workers;
use crate::routes::create_app;
use crate::state::AppState;

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves until SIGINT or SIGTERM, then lets running requests and jobs finish.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let address = config.listen_address;
    let state = AppState::new(config, Arc::new(Utc::now)).await?;
    let migration_database = connect_database(&state.config.database).await?;
    migrate_database(&migration_database)
        .await
        .context("cannot migrate the database")?;
    migration_database.close().await?;

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });

    let shutdown = CancellationToken::new();
    let tasks = TaskTracker::new();
    let app = create_app(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let http_server =
        axum::serve(listener, app).with_graceful_shutdown(shutdown.clone().cancelled_owned());
    tasks.spawn(http_server.into_future());
    let event_listener = state
        .live_updates
        .clone()
        .listen_for_events(state.database.clone());
    tasks.spawn(shutdown.clone().run_until_cancelled_owned(event_listener));
    tasks.spawn(run_workers(state, shutdown.clone()));
    tasks.close();

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    shutdown.cancel();
    tokio::time::timeout(SHUTDOWN_TIMEOUT, tasks.wait())
        .await
        .with_context(|| format!("requests or jobs were still running after {SHUTDOWN_TIMEOUT:?}"))
}
