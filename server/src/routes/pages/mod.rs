//! The web pages of groups, and those that the app stores require. They are not part of the
//! OpenAPI document.

mod assets;
mod group_map;
mod group_progress;
mod invitation;

use anyhow::Context;
use askama::Template;
use axum::extract::State;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

use super::middleware::create_header_layer;
use crate::config::Config;
use crate::error::ApiResult;
use crate::state::AppState;

const GROUP_PAGE_SECURITY_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'; \
    font-src 'self'; script-src 'self'; connect-src 'self'; frame-ancestors 'none'";

pub fn create_router() -> OpenApiRouter<AppState> {
    create_group_router()
        .route("/assets/heading.ttf", get(assets::get_heading_font))
        .route("/assets/refresh.js", get(assets::get_refresh_script))
        .route("/privacy", get(get_privacy_page))
        .route("/contact", get(get_contact_page))
        .route("/terms", get(get_terms_page))
        .route("/account-deletion", get(get_account_deletion_page))
}

/// The addresses of these pages are secrets, so search engines and other sites must not learn them.
fn create_group_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/join/{join_code}", get(invitation::get_invitation_page))
        .route("/progress/{token}", get(group_progress::get_progress_page))
        .layer(create_header_layer(
            header::CONTENT_SECURITY_POLICY,
            GROUP_PAGE_SECURITY_POLICY,
        ))
        .layer(create_header_layer(header::REFERRER_POLICY, "no-referrer"))
        .layer(create_header_layer(
            HeaderName::from_static("x-robots-tag"),
            "noindex",
        ))
}

#[derive(Template)]
#[template(path = "pages/not_found.html")]
struct NotFoundPage<'a> {
    config: &'a Config,
}

#[derive(Template)]
#[template(path = "pages/privacy.html")]
struct PrivacyPage<'a> {
    config: &'a Config,
}

#[derive(Template)]
#[template(path = "pages/terms.html")]
struct TermsPage<'a> {
    config: &'a Config,
}

#[derive(Template)]
#[template(path = "pages/account_deletion.html")]
struct AccountDeletionPage<'a> {
    config: &'a Config,
}

#[derive(Template)]
#[template(path = "pages/contact.html")]
struct ContactPage<'a> {
    config: &'a Config,
}

async fn get_privacy_page(State(state): State<AppState>) -> ApiResult<Html<String>> {
    render_page(PrivacyPage {
        config: &state.config,
    })
}

async fn get_terms_page(State(state): State<AppState>) -> ApiResult<Html<String>> {
    render_page(TermsPage {
        config: &state.config,
    })
}

async fn get_account_deletion_page(State(state): State<AppState>) -> ApiResult<Html<String>> {
    render_page(AccountDeletionPage {
        config: &state.config,
    })
}

async fn get_contact_page(State(state): State<AppState>) -> ApiResult<Html<String>> {
    render_page(ContactPage {
        config: &state.config,
    })
}

fn render_not_found_page(config: &Config) -> ApiResult<Response> {
    Ok((StatusCode::NOT_FOUND, render_page(NotFoundPage { config })?).into_response())
}

fn render_page(page: impl Template) -> ApiResult<Html<String>> {
    Ok(Html(page.render().context("cannot render the page")?))
}
