//! The web pages that the app stores require. They are not part of the OpenAPI document.

use anyhow::Context;
use askama::Template;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

use crate::config::Config;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/privacy", get(get_privacy_page))
        .route("/contact", get(get_contact_page))
        .route("/terms", get(get_terms_page))
        .route("/account-deletion", get(get_account_deletion_page))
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

fn render_page(page: impl Template) -> ApiResult<Html<String>> {
    Ok(Html(page.render().context("cannot render the page")?))
}
