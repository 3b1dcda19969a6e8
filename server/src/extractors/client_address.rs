use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::RequestPartsExt;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The caller's IP address: the peer's, or the one that the outermost trusted proxy saw.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer: ConnectInfo<SocketAddr> = parts
            .extract()
            .await
            .context("the peer address is missing")?;
        let forwarded_address =
            find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);
        Ok(Self(forwarded_address.unwrap_or(peer.ip())))
    }
}

/// Each proxy appends one entry, so entries before the last `proxy_count` may be forged.
fn find_forwarded_address(headers: &HeaderMap, proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
