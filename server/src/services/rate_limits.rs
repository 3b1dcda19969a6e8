//! Fixed-window rate limits. The counters are in PostgreSQL, so that replicas share them.

use std::fmt::Display;
use std::net::{IpAddr, Ipv6Addr};

use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ExprTrait, SelectExt, Set};

use crate::entities::rate_limit_counter::{ActiveModel, Column, Entity};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

// Users on one Wi-Fi network share an IP address, so the limits by address allow hundreds of users.
pub const LOGIN_BY_ADDRESS: RateLimit =
    RateLimit::new("login_address", 600, TimeDelta::minutes(15));
pub const REGISTRATION_BY_ADDRESS: RateLimit =
    RateLimit::new("registration_address", 400, TimeDelta::hours(1));
pub const REGISTRATION_BY_EMAIL: RateLimit =
    RateLimit::new("registration_email", 10, TimeDelta::hours(1));
pub const RESET_BY_ADDRESS: RateLimit = RateLimit::new("reset_address", 400, TimeDelta::hours(1));
pub const PASSWORD_CHECK_BY_USER: RateLimit =
    RateLimit::new("password_check_user", 10, TimeDelta::minutes(15));
pub const EMAIL_CODE_BY_USER: RateLimit = RateLimit::new("email_code_user", 15, TimeDelta::days(1));
pub const EMAIL_CODE_BY_RECIPIENT: RateLimit =
    RateLimit::new("email_code_recipient", 5, TimeDelta::hours(1));
pub const PROFILE_UPDATE_BY_USER: RateLimit =
    RateLimit::new("profile_update_user", 120, TimeDelta::hours(1));
pub const REPORT_BY_USER: RateLimit = RateLimit::new("report_user", 60, TimeDelta::hours(1));
pub const JOIN_CODE_BY_USER: RateLimit = RateLimit::new("join_code_user", 40, TimeDelta::hours(1));
pub const JOIN_CODE_BY_ADDRESS: RateLimit =
    RateLimit::new("join_code_address", 2_000, TimeDelta::hours(1));
pub const AREA_PREVIEW_BY_USER: RateLimit =
    RateLimit::new("area_preview_user", 1_200, TimeDelta::hours(1));
pub const GROUP_EDIT_BY_USER: RateLimit =
    RateLimit::new("group_edit_user", 120, TimeDelta::hours(1));
pub const GROUP_WRITE_BY_USER: RateLimit =
    RateLimit::new("group_write_user", 3_000, TimeDelta::hours(1));
/// An open page makes 4 requests a minute.
pub const PUBLIC_PAGE_BY_ADDRESS: RateLimit =
    RateLimit::new("public_page_address", 1_200, TimeDelta::minutes(1));
pub const EXPORT_BY_USER: RateLimit = RateLimit::new("export_user", 10, TimeDelta::hours(1));
/// Allows the first sync of a history of several years.
pub const WALK_WRITE_BY_USER: RateLimit =
    RateLimit::new("walk_write_user", 3_000, TimeDelta::hours(1));
pub const PRAYER_WRITE_BY_USER: RateLimit =
    RateLimit::new("prayer_write_user", 3_000, TimeDelta::hours(1));

pub struct RateLimit {
    name: &'static str,
    max_requests: u32,
    window: TimeDelta,
}

impl RateLimit {
    pub const fn new(name: &'static str, max_requests: u32, window: TimeDelta) -> Self {
        Self {
            name,
            max_requests,
            window,
        }
    }

    /// Counts a request of `subject`, and fails if it exceeds the limit.
    ///
    /// Takes its own connection, so it must not be called inside a transaction.
    pub async fn count_request(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let now = state.now();
        let new_expiry = now + self.window;
        let is_expired = Column::ExpiresAt.lte(now);
        let on_conflict = OnConflict::column(Column::KeyHash)
            .value(
                Column::RequestCount,
                Expr::case(is_expired.clone(), 1).finally(Column::RequestCount.into_expr().add(1)),
            )
            .value(
                Column::ExpiresAt,
                Expr::case(is_expired, new_expiry).finally(Column::ExpiresAt.into_expr()),
            )
            .to_owned();
        let counter = Entity::insert(ActiveModel {
            key_hash: Set(self.hash_key(state, subject)),
            request_count: Set(1),
            expires_at: Set(new_expiry),
        })
        .on_conflict(on_conflict)
        .exec_with_returning(&state.database)
        .await?;

        let max_requests = self
            .max_requests
            .saturating_mul(state.config.rate_limit_multiplier.get());
        if counter.request_count.unsigned_abs() > max_requests {
            let retry_after_seconds = (counter.expires_at - now).as_seconds_f64().ceil() as i64;
            return Err(ApiError::RateLimited {
                retry_after_seconds,
            });
        }
        Ok(())
    }

    /// An IPv6 /64 counts as one `address`, because one subscriber controls all of it.
    pub async fn count_address_request(&self, state: &AppState, address: IpAddr) -> ApiResult<()> {
        self.count_request(state, get_network(address, 64)).await
    }

    /// Starts a new window for `subject`, with no requests.
    pub async fn restart_window(
        &self,
        state: &AppState,
        subject: impl Display,
    ) -> Result<(), DbErr> {
        let on_conflict = OnConflict::column(Column::KeyHash)
            .update_columns([Column::RequestCount, Column::ExpiresAt])
            .to_owned();
        Entity::insert(ActiveModel {
            key_hash: Set(self.hash_key(state, subject)),
            request_count: Set(0),
            expires_at: Set(state.now() + self.window),
        })
        .on_conflict(on_conflict)
        .exec_without_returning(&state.database)
        .await?;
        Ok(())
    }

    pub async fn has_open_window(
        &self,
        state: &AppState,
        subject: impl Display,
    ) -> Result<bool, DbErr> {
        Entity::find_by_id(self.hash_key(state, subject))
            .filter(Column::ExpiresAt.gt(state.now()))
            .exists(&state.database)
            .await
    }

    pub async fn reset_count(&self, state: &AppState, subject: impl Display) -> Result<(), DbErr> {
        Entity::delete_by_id(self.hash_key(state, subject))
            .exec(&state.database)
            .await?;
        Ok(())
    }

    fn hash_key(&self, state: &AppState, subject: impl Display) -> Vec<u8> {
        state.signer.hash_value(self.name, &subject.to_string())
    }
}

/// Returns an IPv4 `address` whole, and the first `ipv6_prefix_length` bits of an IPv6 one.
pub fn get_network(address: IpAddr, ipv6_prefix_length: u32) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => {
            let mask = u128::MAX << (Ipv6Addr::BITS - ipv6_prefix_length);
            IpAddr::V6(address & Ipv6Addr::from_bits(mask))
        }
        address => address,
    }
}
