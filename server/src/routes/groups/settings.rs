use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, BaseUrl, Json, OptionalJson, Path};
use crate::schemas::groups::{
    Group, GroupCreation, GroupUpdate, Groups, PublicPage, PublicPageSettings,
};
use crate::services::groups::access::MemberKey;
use crate::services::groups::{public_pages, reports, responses, settings};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_groups, create_group))
        .routes(routes!(get_group, update_group, delete_group))
        .routes(routes!(enable_public_page, disable_public_page))
        .routes(routes!(report_group))
}

/// List the caller's groups
#[utoipa::path(
    get, path = "/groups", tag = "groups",
    responses((status = OK, body = Groups)),
)]
async fn list_groups(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    BaseUrl(base_url): BaseUrl,
) -> ApiResult<Json<Groups>> {
    let groups = responses::list_groups(&state, user.user_id, &base_url).await?;
    Ok(Json(Groups { groups }))
}

/// Create a group, with the caller as its organiser
#[utoipa::path(
    post, path = "/groups", tag = "groups",
    request_body = GroupCreation,
    responses(
        (status = CREATED, body = Group),
        (
            status = UNPROCESSABLE_ENTITY, body = ErrorBody,
            description = "invalid_value, area_empty, area_too_large or too_many_groups",
        ),
    ),
)]
async fn create_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    BaseUrl(base_url): BaseUrl,
    Json(request): Json<GroupCreation>,
) -> ApiResult<(StatusCode, Json<Group>)> {
    let key = settings::create_group(&state, user.user_id, request).await?;
    let group = responses::get_group(&state, key, &base_url).await?;
    Ok((StatusCode::CREATED, Json(group)))
}

/// Get a group
#[utoipa::path(
    get, path = "/groups/{id}", tag = "groups",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Group)),
)]
async fn get_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    BaseUrl(base_url): BaseUrl,
) -> ApiResult<Json<Group>> {
    let key = MemberKey::new(user.user_id, id);
    responses::get_group(&state, key, &base_url).await.map(Json)
}

/// Change a group's name, area or dates
#[utoipa::path(
    patch, path = "/groups/{id}", tag = "groups",
    params(("id" = Uuid, Path)),
    request_body = GroupUpdate,
    responses(
        (status = OK, body = Group),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
        (
            status = UNPROCESSABLE_ENTITY, body = ErrorBody,
            description = "invalid_value, area_empty, area_too_large, dates_narrowed or too_many_groups",
        ),
    ),
)]
async fn update_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    BaseUrl(base_url): BaseUrl,
    Json(update): Json<GroupUpdate>,
) -> ApiResult<Json<Group>> {
    let key = MemberKey::new(user.user_id, id);
    settings::update_group(&state, key, update).await?;
    responses::get_group(&state, key, &base_url).await.map(Json)
}

/// Delete a group
#[utoipa::path(
    delete, path = "/groups/{id}", tag = "groups",
    params(("id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn delete_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    settings::delete_group(&state, key).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Turn on a group's public page, or change its settings
#[utoipa::path(
    put, path = "/groups/{id}/public-page", tag = "groups",
    params(("id" = Uuid, Path)),
    request_body = PublicPageSettings,
    responses(
        (status = OK, body = PublicPage),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn enable_public_page(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    BaseUrl(base_url): BaseUrl,
    OptionalJson(request): OptionalJson<PublicPageSettings>,
) -> ApiResult<Json<PublicPage>> {
    let key = MemberKey::new(user.user_id, id);
    public_pages::enable_public_page(&state, key, request.show_join_code, &base_url)
        .await
        .map(Json)
}

/// Turn off a group's public page, and revoke its address
#[utoipa::path(
    delete, path = "/groups/{id}/public-page", tag = "groups",
    params(("id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn disable_public_page(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    public_pages::disable_public_page(&state, key).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Report a group's name to the operator
#[utoipa::path(
    post, path = "/groups/{id}/report", tag = "groups",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn report_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    reports::report_group(&state, key).await?;
    Ok(StatusCode::NO_CONTENT)
}
