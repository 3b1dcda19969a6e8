use std::time::Duration;

use anyhow::anyhow;
use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderName, HeaderValue, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::config::MAX_BODY_BYTES;
use crate::error::{ApiError, ApiResult};

/// Includes receiving the body, up to `MAX_BODY_BYTES` on a slow connection.
const REQUEST_TIMEOUT: Duration = Duration::from_mins(2);
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

pub fn apply_middleware(router: Router) -> Router {
    router
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn(enforce_timeout))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow!("the handler panicked")).into_response()
        }))
        .layer(create_header_layer(header::CACHE_CONTROL, "no-store"))
        .layer(create_header_layer(
            header::X_CONTENT_TYPE_OPTIONS,
            "nosniff",
        ))
        .layer(create_header_layer(
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY,
        ))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_response(log_response)
                .on_failure(()),
        )
}

fn create_header_layer(
    name: HeaderName,
    value: &'static str,
) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value))
}

async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|error| ApiError::Unavailable(error.into()))
}

/// Records the route's pattern and not the URI, whose query can hold coordinates or a token.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn log_response(response: &Response, latency: Duration, _span: &Span) {
    tracing::info!(
        status = response.status().as_u16(),
        latency_ms = latency.as_millis()
    );
}
