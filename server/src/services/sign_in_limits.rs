//! Limits on the requests that name an email and need no session.
//!
//! Anyone can send these, so one counter for each email would let a stranger lock its owner out.
//! Each network therefore has its own counter. A larger, shared counter bounds guessing from many
//! networks, and does not apply to a network that the account has used lately.

use std::net::IpAddr;

use chrono::TimeDelta;
use sea_orm::DbErr;

use super::rate_limits::{RateLimit, get_network};
use crate::error::ApiResult;
use crate::state::AppState;

pub const LOGIN: SignInLimit = SignInLimit {
    each_network: RateLimit::new("login_network", 10, TimeDelta::minutes(15)),
    unknown_networks: RateLimit::new("login_email", 50, TimeDelta::minutes(15)),
};
pub const RESET_REQUEST: SignInLimit = SignInLimit {
    each_network: RateLimit::new("reset_request_network", 5, TimeDelta::hours(1)),
    unknown_networks: RateLimit::new("reset_request_email", 15, TimeDelta::hours(1)),
};
pub const RESET_CONFIRMATION: SignInLimit = SignInLimit {
    each_network: RateLimit::new("reset_confirmation_network", 20, TimeDelta::days(1)),
    unknown_networks: RateLimit::new("reset_confirmation_email", 50, TimeDelta::days(1)),
};

/// Counts nothing: a network is known while its window is open.
const KNOWN_NETWORK: RateLimit = RateLimit::new("known_network", 0, TimeDelta::days(30));
/// The prefix that a household usually controls.
const IPV6_PREFIX_LENGTH: u32 = 56;

pub struct SignInLimit {
    each_network: RateLimit,
    /// Over twice `each_network`, because one window can overlap two of a network's windows.
    unknown_networks: RateLimit,
}

impl SignInLimit {
    /// Runs the same queries whether or not `email` has an account.
    pub async fn count_request(
        &self,
        state: &AppState,
        email: &str,
        address: IpAddr,
    ) -> ApiResult<()> {
        let subject = format_subject(email, address);
        self.each_network.count_request(state, &subject).await?;
        if !KNOWN_NETWORK.has_open_window(state, &subject).await? {
            self.unknown_networks.count_request(state, email).await?;
        }
        Ok(())
    }
}

/// Clears the failed sign-ins from `address`, and remembers its network.
pub async fn record_sign_in(state: &AppState, email: &str, address: IpAddr) -> Result<(), DbErr> {
    let subject = format_subject(email, address);
    LOGIN.each_network.reset_count(state, subject).await?;
    remember_network(state, email, address).await
}

/// `address` must be that of an authenticated request of the account with `email`.
pub async fn remember_network(state: &AppState, email: &str, address: IpAddr) -> Result<(), DbErr> {
    KNOWN_NETWORK
        .restart_window(state, format_subject(email, address))
        .await
}

fn format_subject(email: &str, address: IpAddr) -> String {
    format!("{} {email}", get_network(address, IPV6_PREFIX_LENGTH))
}
