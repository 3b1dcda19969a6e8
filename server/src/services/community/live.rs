//! Relays PostgreSQL's `live_events` channel to this replica's WebSockets.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sea_orm::EntityTrait;
use sea_orm::sqlx::Executor;
use sea_orm::sqlx::postgres::PgListener;
use serde::Deserialize;
use tokio::sync::{Notify, OwnedSemaphorePermit, Semaphore, broadcast};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::entities::session;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MIN_REFRESH_INTERVAL: Duration = Duration::from_secs(3);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const EVENT_BUFFER_SIZE: usize = 256;
const MAX_SOCKET_COUNT: usize = 10_000;
const MAX_CONCURRENT_SOCKET_QUERIES: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    CommunityChanged,
    NotificationCreated,
    SessionRevoked {
        id: Uuid,
    },
    /// Any other event may have been lost.
    EventsMissed,
}

#[derive(Clone)]
pub struct LiveUpdates {
    events: broadcast::Sender<LiveEvent>,
    socket_permits: Arc<Semaphore>,
    query_permits: Arc<Semaphore>,
}

pub struct Subscription {
    events: broadcast::Receiver<LiveEvent>,
    _permit: OwnedSemaphorePermit,
}

impl Default for LiveUpdates {
    fn default() -> Self {
        Self {
            events: broadcast::Sender::new(EVENT_BUFFER_SIZE),
            socket_permits: Arc::new(Semaphore::new(MAX_SOCKET_COUNT)),
            query_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_SOCKET_QUERIES)),
        }
    }
}

impl LiveUpdates {
    pub fn subscribe(&self) -> ApiResult<Subscription> {
        let permit = self.socket_permits.clone().try_acquire_owned();
        Ok(Subscription {
            _permit: permit.map_err(|_| ApiError::RateLimited {
                retry_after_seconds: 60,
            })?,
            events: self.events.subscribe(),
        })
    }

    /// Runs a socket's `query`. One event wakes every socket, which must not exhaust the pool.
    pub async fn run_query<T>(&self, query: impl Future<Output = T>) -> T {
        let _permit = self.query_permits.acquire().await;
        query.await
    }

    fn broadcast_event(&self, event: LiveEvent) {
        // Sending fails only when no socket is open.
        let _ = self.events.send(event);
    }
}

impl Subscription {
    pub async fn receive_event(&mut self) -> LiveEvent {
        self.events.recv().await.unwrap_or(LiveEvent::EventsMissed)
    }
}

/// Fails with [`ApiError::Unauthorized`] if the session of an open socket was revoked.
pub async fn check_session(state: &AppState, session_id: Uuid) -> ApiResult<()> {
    let query = session::Entity::find_by_id(session_id).one(&state.database);
    state
        .live_updates
        .run_query(query)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    Ok(())
}

/// Runs until it is cancelled, and reconnects whenever the database connection fails.
pub async fn listen_for_events(state: AppState) {
    let changes = Notify::new();
    let relay_with_reconnection = async {
        while let Err(error) = relay_events(&state, &changes).await {
            tracing::warn!("the live event listener failed: {error}");
            sleep(RECONNECT_DELAY).await;
        }
    };
    tokio::join!(
        relay_with_reconnection,
        throttle_changes(&state.live_updates, &changes)
    );
}

async fn relay_events(state: &AppState, changes: &Notify) -> anyhow::Result<()> {
    let mut listener =
        PgListener::connect_with(state.database.get_postgres_connection_pool()).await?;
    listener.eager_reconnect(false);
    listener.listen("live_events").await?;
    state.live_updates.broadcast_event(LiveEvent::EventsMissed);
    loop {
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            // Only a write detects a connection that was dropped without being closed.
            timeout(PROBE_INTERVAL, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = received?.context("the database closed the connection")?;
        match serde_json::from_str(notification.payload())? {
            LiveEvent::CommunityChanged => changes.notify_one(),
            event => state.live_updates.broadcast_event(event),
        }
    }
}

/// Broadcasts the first change at once, and merges later ones into one for each interval.
async fn throttle_changes(live_updates: &LiveUpdates, changes: &Notify) {
    loop {
        changes.notified().await;
        live_updates.broadcast_event(LiveEvent::CommunityChanged);
        sleep(MIN_REFRESH_INTERVAL).await;
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test(start_paused = true)]
    async fn burst_of_changes_gives_one_leading_and_one_trailing_event() {
        let (live_updates, changes) = (LiveUpdates::default(), Notify::new());
        let subscription = live_updates.subscribe().unwrap();
        let send_burst = async {
            for _ in 0..100 {
                changes.notify_one();
                sleep(Duration::from_millis(10)).await;
            }
            sleep(Duration::from_secs(60)).await;
        };

        tokio::select! {
            () = throttle_changes(&live_updates, &changes) => {}
            () = send_burst => {}
        }

        assert_eq!(subscription.events.len(), 2);
    }

    #[test]
    fn subscription_over_the_socket_limit_is_refused() {
        let live_updates = LiveUpdates::default();

        let subscriptions: Vec<_> = (0..=MAX_SOCKET_COUNT)
            .flat_map(|_| live_updates.subscribe())
            .collect();

        assert_eq!(subscriptions.len(), MAX_SOCKET_COUNT);
    }
}
