//! The page behind an invitation link. It does not look the code up, so it tells a guesser or a
//! link preview nothing about the group.

use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Response};

use super::{render_not_found_page, render_page};
use crate::config::Config;
use crate::domain::groups::join_code::{format_join_code, parse_join_code};
use crate::error::ApiResult;
use crate::extractors::Path;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "pages/invitation.html")]
struct InvitationPage<'a> {
    config: &'a Config,
    join_code: String,
    formatted_code: String,
}

pub async fn get_invitation_page(
    State(state): State<AppState>,
    Path(text): Path<String>,
) -> ApiResult<Response> {
    let Some(join_code) = parse_join_code(&text) else {
        return render_not_found_page(&state.config);
    };
    let page = InvitationPage {
        config: &state.config,
        formatted_code: format_join_code(&join_code),
        join_code,
    };
    Ok(render_page(page)?.into_response())
}
