//! The protocol of one live-updates WebSocket.

use std::collections::{BTreeSet, HashMap};
use std::time::Duration;

use anyhow::Context;
use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use serde_json::json;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use crate::clients::live_updates::{Change, LiveEvent, Subscription};
use crate::error::{ApiError, ApiResult};
use crate::extractors::AuthenticatedUser;
use crate::schemas::community::{LiveClientMessage, LiveMessage, LiveTopic};
use crate::services::community::notifications::{
    acknowledge_notification, list_pending_notifications,
};
use crate::services::groups::access::list_group_ids;
use crate::services::sessions::check_session;
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const SESSION_REVOKED_CLOSE_CODE: u16 = 4401;
const COMMUNITY_TOPICS: [(Change, LiveTopic); 3] = [
    (Change::Map, LiveTopic::Map),
    (Change::Leaderboard, LiveTopic::Leaderboard),
    (Change::Towns, LiveTopic::Towns),
];

pub struct LiveConnection {
    state: AppState,
    user: AuthenticatedUser,
    device_token: Option<String>,
    socket: WebSocket,
    /// Maps each notification that was sent on this socket and not acknowledged to its device id.
    unacknowledged: HashMap<Uuid, i64>,
    group_ids: BTreeSet<Uuid>,
}

impl LiveConnection {
    pub fn new(
        state: AppState,
        user: AuthenticatedUser,
        device_token: Option<String>,
        socket: WebSocket,
    ) -> Self {
        Self {
            state,
            user,
            device_token,
            socket,
            unacknowledged: HashMap::new(),
            group_ids: BTreeSet::new(),
        }
    }

    pub async fn run_until_closed(mut self, subscription: Subscription) {
        let code = match self.exchange_messages(subscription).await {
            Ok(()) => close_code::NORMAL,
            Err(ApiError::Unauthorized) => SESSION_REVOKED_CLOSE_CODE,
            Err(error) => {
                tracing::debug!("closing a live connection: {error}");
                close_code::AGAIN
            }
        };
        // The peer may already have disconnected.
        let _ = self
            .send_frame(Message::Close(Some(CloseFrame {
                code,
                reason: "".into(),
            })))
            .await;
    }

    async fn exchange_messages(&mut self, mut subscription: Subscription) -> ApiResult<()> {
        // The session may have been revoked between authentication and subscription.
        self.check_session().await?;
        self.group_ids = self.load_group_ids().await?;
        self.send_pending_notifications().await?;

        let mut last_received_at = Instant::now();
        let mut heartbeat = interval_at(last_received_at + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        loop {
            tokio::select! {
                event = subscription.receive_event() => self.handle_event(event).await?,
                _ = heartbeat.tick() => self.send_message(LiveMessage::Heartbeat).await?,
                () = tokio::time::sleep_until(last_received_at + IDLE_TIMEOUT) => return Ok(()),
                received = self.socket.recv() => {
                    let Some(Ok(frame)) = received else { return Ok(()) };
                    last_received_at = Instant::now();
                    self.handle_frame(frame).await?;
                }
            }
        }
    }

    async fn handle_event(&mut self, event: LiveEvent) -> ApiResult<()> {
        match event {
            LiveEvent::Changed(changes) => {
                self.send_changes(|change| changes.contains(change)).await
            }
            LiveEvent::NotificationCreated => self.send_pending_notifications().await,
            LiveEvent::SessionRevoked { id } if id == self.user.session_id => {
                Err(ApiError::Unauthorized)
            }
            LiveEvent::SessionRevoked { .. } => Ok(()),
            LiveEvent::EventsMissed => {
                self.check_session().await?;
                self.send_pending_notifications().await?;
                self.send_changes(|_| true).await
            }
        }
    }

    async fn send_changes(&mut self, has_changed: impl Fn(&Change) -> bool) -> ApiResult<()> {
        let topics: Vec<_> = COMMUNITY_TOPICS
            .into_iter()
            .filter_map(|(change, topic)| has_changed(&change).then_some(topic))
            .collect();
        if !topics.is_empty() {
            self.send_message(LiveMessage::Refresh { topics }).await?;
        }
        let id = self.user.user_id;
        if has_changed(&Change::Account { id }) {
            self.send_message(LiveMessage::AccountChanged).await?;
        }
        self.send_group_changes(has_changed).await
    }

    async fn send_group_changes(&mut self, has_changed: impl Fn(&Change) -> bool) -> ApiResult<()> {
        let mut changed_ids = self.group_ids.clone();
        changed_ids.retain(|&id| has_changed(&Change::Group { id }));
        let id = self.user.user_id;
        if has_changed(&Change::Membership { id }) {
            let group_ids = self.load_group_ids().await?;
            changed_ids.extend(group_ids.symmetric_difference(&self.group_ids));
            self.group_ids = group_ids;
        }
        if !changed_ids.is_empty() {
            let group_ids = Vec::from_iter(changed_ids);
            self.send_message(LiveMessage::GroupsChanged { group_ids })
                .await?;
        }
        Ok(())
    }

    async fn load_group_ids(&mut self) -> ApiResult<BTreeSet<Uuid>> {
        let query = list_group_ids(&self.state.database, self.user.user_id);
        let group_ids = self.state.live_updates.run_query(query).await?;
        Ok(BTreeSet::from_iter(group_ids))
    }

    async fn check_session(&mut self) -> ApiResult<()> {
        let query = check_session(&self.state.database, self.user.session_id);
        self.state.live_updates.run_query(query).await
    }

    /// Any frame other than an acknowledgment only shows that the client is connected.
    async fn handle_frame(&mut self, frame: Message) -> ApiResult<()> {
        if let Ok(LiveClientMessage::Acknowledge { id }) =
            serde_json::from_slice(&frame.into_data())
            && let Some(device_id) = self.unacknowledged.remove(&id)
        {
            let query = acknowledge_notification(&self.state.database, device_id, id);
            self.state.live_updates.run_query(query).await?;
        }
        Ok(())
    }

    async fn send_pending_notifications(&mut self) -> ApiResult<()> {
        let Some(token) = &self.device_token else {
            return Ok(());
        };
        let query = list_pending_notifications(
            &self.state.database,
            self.user.user_id,
            token,
            self.state.now(),
        );
        let notifications = self.state.live_updates.run_query(query).await?;
        for pending in notifications {
            let is_unsent = self
                .unacknowledged
                .insert(pending.id, pending.device_id)
                .is_none();
            // A kind that this version does not know is left for a replica that does.
            if is_unsent && let Ok(notification) = serde_json::from_value(pending.payload) {
                self.send_message(LiveMessage::Notification {
                    id: pending.id,
                    notification,
                })
                .await?;
            }
        }
        Ok(())
    }

    async fn send_message(&mut self, message: LiveMessage) -> ApiResult<()> {
        self.send_frame(Message::text(json!(message).to_string()))
            .await
    }

    async fn send_frame(&mut self, frame: Message) -> ApiResult<()> {
        let result = timeout(SEND_TIMEOUT, self.socket.send(frame))
            .await
            .context("sending a WebSocket frame timed out")?;
        Ok(result.context("cannot send a WebSocket frame")?)
    }
}
