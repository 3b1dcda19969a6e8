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
        let proxy_count = state.config.trusted_proxy_count;
        Ok(Self(select_address(peer.ip(), &parts.headers, proxy_count)))
    }
}

fn select_address(peer: IpAddr, headers: &HeaderMap, trusted_proxy_count: Option<usize>) -> IpAddr {
    let default_count = usize::from(peer.to_canonical().is_loopback());
    find_forwarded_address(headers, trusted_proxy_count.unwrap_or(default_count)).unwrap_or(peer)
}

/// Each proxy appends one entry, so entries before the last `proxy_count` may be forged.
fn find_forwarded_address(headers: &HeaderMap, proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(proxy_count.checked_sub(1)?)?;
    parse_address(str::from_utf8(entry).ok()?.trim())
}

/// Some proxies add the client's port, or brackets around an IPv6 address.
fn parse_address(entry: &str) -> Option<IpAddr> {
    match entry.parse::<SocketAddr>() {
        Ok(address) => Some(address.ip()),
        Err(_) => entry.trim_matches(['[', ']']).parse().ok(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_address(peer: &str, forwarded_for: &str, proxy_count: Option<usize>) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        select_address(peer.parse().unwrap(), &headers, proxy_count).to_string()
    }

    #[test]
    fn trusts_the_last_entry_from_loopback_by_default() {
        for peer in ["127.0.0.1", "::1", "::ffff:127.0.0.1"] {
            assert_eq!(
                format_address(peer, "192.0.2.9, 192.0.2.1", None),
                "192.0.2.1"
            );
        }
    }

    #[test]
    fn ignores_the_header_from_any_other_peer_by_default() {
        assert_eq!(
            format_address("198.51.100.1", "192.0.2.1", None),
            "198.51.100.1"
        );
    }

    #[test]
    fn trusted_proxy_count_overrides_the_default() {
        assert_eq!(
            format_address("127.0.0.1", "192.0.2.1", Some(0)),
            "127.0.0.1"
        );
        assert_eq!(
            format_address("198.51.100.1", "192.0.2.1", Some(1)),
            "192.0.2.1"
        );
    }

    #[test]
    fn accepts_a_port_and_brackets() {
        for (entry, expected_address) in [
            ("192.0.2.1:4711", "192.0.2.1"),
            ("[2001:db8::1]:4711", "2001:db8::1"),
            ("[2001:db8::1]", "2001:db8::1"),
            ("2001:db8::1", "2001:db8::1"),
        ] {
            assert_eq!(format_address("::1", entry, None), expected_address);
        }
    }
}
