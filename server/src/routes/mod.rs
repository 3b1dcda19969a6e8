//! HTTP handlers, each registered together with its OpenAPI entry.

mod auth;
pub mod community;
mod cursor;
mod email;
mod groups;
mod health;
mod middleware;
mod openapi;
mod pages;
mod prayers;
mod profile;
mod streets;
mod walks;

use axum::Router;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::state::AppState;

pub fn create_app(state: AppState) -> Router {
    let router = Router::from(create_router())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state.clone());
    middleware::apply_middleware(middleware::apply_user_limits(router, &state))
}

pub fn create_openapi() -> OpenApi {
    openapi::complete_document(create_router().into_openapi())
}

fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(auth::create_router())
        .merge(community::create_router())
        .merge(groups::create_router())
        .merge(health::create_router())
        .merge(pages::create_router())
        .merge(prayers::create_router())
        .merge(profile::create_router())
        .merge(email::create_router())
        .merge(streets::create_router())
        .merge(walks::create_router())
}
