use std::collections::BTreeSet;
use std::time::Duration;

use axum_test::{TestWebSocket, WsMessage};
use tokio::time::timeout;
use turas_server::schemas::community::{CommunityNotification, LiveMessage};
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

/// Reached only when a test fails.
const RECEIVE_TIMEOUT: Duration = Duration::from_mins(2);

impl TestApp {
    /// Returns once the listener receives database events.
    pub async fn start_event_listener(&self) {
        let mut subscription = self.state.live_updates.subscribe().unwrap();
        let live_updates = self.state.live_updates.clone();
        tokio::spawn(live_updates.listen_for_events(self.database().clone()));
        timeout(RECEIVE_TIMEOUT, subscription.receive_event())
            .await
            .unwrap();
    }
}

pub struct LiveSocket(pub TestWebSocket);

impl LiveSocket {
    /// Connects as the device whose token is "phone".
    pub async fn connect(user: &TestUser) -> Self {
        let request = user
            .get("/community/live?device_token=phone")
            .add_header("connection", "upgrade")
            .add_header("upgrade", "websocket")
            .add_header("sec-websocket-version", "13")
            .add_header("sec-websocket-key", "AAAAAAAAAAAAAAAAAAAAAA==");
        Self(request.await.into_websocket().await)
    }

    async fn receive_frame(&mut self) -> WsMessage {
        timeout(RECEIVE_TIMEOUT, self.0.receive_message())
            .await
            .unwrap()
    }

    pub async fn receive_message(&mut self) -> LiveMessage {
        serde_json::from_slice(&self.receive_frame().await.into_data()).unwrap()
    }

    pub async fn wait_for_refresh(&mut self) {
        while !matches!(self.receive_message().await, LiveMessage::Refresh { .. }) {}
    }

    /// Returns the sorted, distinct names of the refreshed topics and of the other messages.
    pub async fn collect_updates_until_closed(&mut self) -> Vec<String> {
        let mut names = BTreeSet::new();
        while let WsMessage::Text(text) = self.receive_frame().await {
            match serde_json::from_str(&text).unwrap() {
                LiveMessage::Heartbeat => {}
                LiveMessage::Refresh { topics } => {
                    names.extend(topics.iter().map(|topic| format!("{topic:?}")));
                }
                message => names.extend([format!("{message:?}")]),
            }
        }
        Vec::from_iter(names)
    }

    pub async fn receive_notification(&mut self) -> (Uuid, CommunityNotification) {
        loop {
            if let LiveMessage::Notification { id, notification } = self.receive_message().await {
                return (id, notification);
            }
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let WsMessage::Close(frame) = self.receive_frame().await {
                return frame.unwrap().code.into();
            }
        }
    }

    /// Returns the notifications that precede the reply to a ping. The server replies only after
    /// it has sent the waiting notifications and handled every earlier frame.
    pub async fn drain_notifications(&mut self) -> Vec<CommunityNotification> {
        self.0.send_message(WsMessage::Ping("".into())).await;
        let mut notifications = Vec::new();
        while let WsMessage::Text(text) = self.receive_frame().await {
            if let LiveMessage::Notification { notification, .. } =
                serde_json::from_str(&text).unwrap()
            {
                notifications.push(notification);
            }
        }
        notifications
    }
}
