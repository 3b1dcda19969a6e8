use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use axum::body::Bytes;
use axum::extract::rejection::JsonRejection;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request, State};
use axum::http::{HeaderName, HeaderValue, header};
use axum::middleware::{Next, from_fn, from_fn_with_state};
use axum::response::{IntoResponse, Response};
use axum::{RequestExt, Router};
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;
use tracing::{Instrument, Span};
use uuid::Uuid;

use crate::concurrency::KeyedSemaphore;
use crate::config::MAX_BODY_BYTES;
use crate::crypto::Signer;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Includes receiving the body, up to `MAX_BODY_BYTES` on a slow connection.
const REQUEST_TIMEOUT: Duration = Duration::from_mins(2);
const MAX_CONCURRENT_USER_REQUESTS: usize = 2;
const MIN_COMPRESSED_BYTES: u64 = 1024;
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/// The key is a user id, and whether the request is a read.
type RequestPermits = KeyedSemaphore<(Uuid, bool)>;

/// Must be inside [`apply_middleware`], which limits the size and the time of the body.
pub fn apply_user_limits(router: Router, state: &AppState) -> Router {
    let permits = Arc::new(RequestPermits::new(MAX_CONCURRENT_USER_REQUESTS));
    let layer_state = (state.signer.clone(), permits);
    router.layer(from_fn_with_state(layer_state, limit_user_requests))
}

pub fn apply_middleware(router: Router) -> Router {
    router
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn(enforce_timeout))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow!("the handler panicked")).into_response()
        }))
        .layer(
            CompressionLayer::new()
                .quality(CompressionLevel::Fastest)
                .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES)),
        )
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

pub fn create_header_layer(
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

/// Queues a user's requests beyond two reads and two writes, so that they cannot take every
/// connection or core.
async fn limit_user_requests(
    State((signer, permits)): State<(Arc<Signer>, Arc<RequestPermits>)>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let header = request.headers().typed_get::<Authorization<Bearer>>();
    let Some(claims) = header.and_then(|header| signer.verify_token(header.token())) else {
        return Ok(next.run(request).await);
    };
    // The body is received first, because an upload on a lost connection must hold no permit.
    let (parts, body) = request.into_parts();
    let body: Bytes = Request::from_parts(parts.clone(), body)
        .extract()
        .await
        .map_err(JsonRejection::from)?;
    let permit = permits
        .acquire((claims.user_id, parts.method.is_safe()))
        .await;
    // A task outlives a client that disconnects. So the permit covers all of the work, and a long
    // privacy change completes although the phone has timed out.
    let handling = async move {
        let _permit = permit;
        next.run(Request::from_parts(parts, body.into())).await
    };
    let result = tokio::spawn(handling.in_current_span()).await;
    Ok(result.context("the handler panicked")?)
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
