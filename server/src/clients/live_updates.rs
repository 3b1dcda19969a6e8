//! Relays PostgreSQL's `live_events` channel to this replica's WebSockets.

use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sea_orm::DatabaseConnection;
use sea_orm::sqlx::Executor;
use sea_orm::sqlx::postgres::PgListener;
use serde::Deserialize;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use tokio::sync::{OwnedSemaphorePermit, Semaphore, broadcast};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

const MIN_CHANGE_INTERVAL: Duration = Duration::from_secs(3);
/// The events of one transaction arrive separately, within this time.
const TRANSACTION_EVENT_DELAY: Duration = Duration::from_millis(50);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const EVENT_BUFFER_SIZE: usize = 256;
const MAX_SOCKET_COUNT: usize = 10_000;
const MAX_CONCURRENT_SOCKET_QUERIES: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(tag = "type")]
pub enum Change {
    #[serde(rename = "map_changed")]
    Map,
    #[serde(rename = "leaderboard_changed")]
    Leaderboard,
    #[serde(rename = "towns_changed")]
    Towns,
    /// The walks or the profile of the user with this `id`.
    #[serde(rename = "account_changed")]
    Account { id: Uuid },
    #[serde(rename = "group_changed")]
    Group { id: Uuid },
    /// The set of groups that the user with this `id` is in.
    #[serde(rename = "membership_changed")]
    Membership { id: Uuid },
}

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
enum DatabaseEvent {
    NotificationCreated,
    SessionRevoked {
        id: Uuid,
    },
    #[serde(untagged)]
    Changed(Change),
}

#[derive(Clone, Debug, PartialEq)]
pub enum LiveEvent {
    /// Every user's changes since the previous such event.
    Changed(Arc<HashSet<Change>>),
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
    /// Returns `None` while the replica has its maximum number of sockets.
    pub fn subscribe(&self) -> Option<Subscription> {
        Some(Subscription {
            _permit: self.socket_permits.clone().try_acquire_owned().ok()?,
            events: self.events.subscribe(),
        })
    }

    /// Runs a socket's `query`. One event wakes every socket, which must not exhaust the pool.
    pub async fn run_query<T>(&self, query: impl Future<Output = T>) -> T {
        let _permit = self.query_permits.acquire().await;
        query.await
    }

    /// Runs until it is cancelled, and reconnects whenever the database connection fails.
    pub async fn listen_for_events(self, database: DatabaseConnection) {
        let (change_sender, change_receiver) = unbounded_channel();
        let relay_with_reconnection = async {
            while let Err(error) = self.relay_events(&database, &change_sender).await {
                tracing::warn!("the live event listener failed: {error}");
                sleep(RECONNECT_DELAY).await;
            }
        };
        tokio::join!(
            relay_with_reconnection,
            self.throttle_changes(change_receiver)
        );
    }

    async fn relay_events(
        &self,
        database: &DatabaseConnection,
        changes: &UnboundedSender<Change>,
    ) -> anyhow::Result<()> {
        let mut listener =
            PgListener::connect_with(database.get_postgres_connection_pool()).await?;
        listener.eager_reconnect(false);
        listener.listen("live_events").await?;
        self.broadcast_event(LiveEvent::EventsMissed);
        loop {
            let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
                // Only a write detects a connection that was dropped without being closed.
                timeout(PROBE_INTERVAL, listener.execute("SELECT 1")).await??;
                continue;
            };
            let notification = received?.context("the database closed the connection")?;
            match serde_json::from_str(notification.payload()) {
                Ok(DatabaseEvent::Changed(change)) => changes.send(change)?,
                Ok(DatabaseEvent::NotificationCreated) => {
                    self.broadcast_event(LiveEvent::NotificationCreated);
                }
                Ok(DatabaseEvent::SessionRevoked { id }) => {
                    self.broadcast_event(LiveEvent::SessionRevoked { id });
                }
                Err(error) => tracing::debug!("skipping an unknown live event: {error}"),
            }
        }
    }

    /// Broadcasts the first change at once, and merges later ones into one event for each interval.
    async fn throttle_changes(&self, mut receiver: UnboundedReceiver<Change>) {
        while let Some(first_change) = receiver.recv().await {
            sleep(TRANSACTION_EVENT_DELAY).await;
            let mut changes = HashSet::from([first_change]);
            changes.extend(std::iter::from_fn(|| receiver.try_recv().ok()));
            self.broadcast_event(LiveEvent::Changed(Arc::new(changes)));
            sleep(MIN_CHANGE_INTERVAL).await;
        }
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

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test(start_paused = true)]
    async fn burst_of_changes_gives_one_leading_and_one_trailing_event() {
        let live_updates = LiveUpdates::default();
        let subscription = live_updates.subscribe().unwrap();
        let (sender, receiver) = unbounded_channel();
        let send_burst = async move {
            for _ in 0..100 {
                sender.send(Change::Map).unwrap();
                sleep(Duration::from_millis(10)).await;
            }
        };

        tokio::join!(live_updates.throttle_changes(receiver), send_burst);

        assert_eq!(subscription.events.len(), 2);
    }

    #[test]
    fn subscription_over_the_socket_limit_is_refused() {
        let live_updates = LiveUpdates::default();

        let subscriptions: Vec<_> = (0..=MAX_SOCKET_COUNT)
            .filter_map(|_| live_updates.subscribe())
            .collect();

        assert_eq!(subscriptions.len(), MAX_SOCKET_COUNT);
    }
}
