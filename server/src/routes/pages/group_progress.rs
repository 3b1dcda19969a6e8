//! A group's public page, for a projector, a phone and paper. It names no person.

use anyhow::Context;
use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, Datelike, NaiveDate, Utc};
use qrcode::QrCode;
use qrcode::render::svg;

use super::group_map::GroupMap;
use super::{render_not_found_page, render_page};
use crate::concurrency::run_blocking;
use crate::domain::groups::dates::get_current_date;
use crate::domain::groups::join_code::format_join_code;
use crate::domain::groups::progress::Totals;
use crate::error::ApiResult;
use crate::extractors::{BaseUrl, ClientAddress, Path};
use crate::services::groups::public_pages::{
    PublicGroup, find_public_group, format_invitation_url,
};
use crate::services::rate_limits::PUBLIC_PAGE_BY_ADDRESS;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "pages/group_progress/page.html")]
struct ProgressPage {
    name: String,
    starts_on: NaiveDate,
    ends_on: Option<NaiveDate>,
    today: NaiveDate,
    member_count: u64,
    totals: Totals,
    completed_percent: i32,
    pending_streets: Vec<PendingStreet>,
    map: Option<GroupMap>,
    invitation: Option<Invitation>,
}

struct PendingStreet {
    name: String,
    remaining_length: String,
}

struct Invitation {
    formatted_code: String,
    qr_code_svg: String,
}

pub async fn get_progress_page(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    BaseUrl(base_url): BaseUrl,
    Path(token): Path<String>,
) -> ApiResult<Response> {
    PUBLIC_PAGE_BY_ADDRESS
        .count_address_request(&state, address)
        .await?;
    let _permit = state.public_page_permits.acquire().await;
    let public_group = match token.parse() {
        Ok(token) => find_public_group(&state, token).await?,
        Err(_) => None,
    };
    let Some(public_group) = public_group else {
        return render_not_found_page(&state.config);
    };
    let now = state.now();
    let render = move || render_page(ProgressPage::new(&public_group, &base_url, now)?);
    Ok(run_blocking(render).await??.into_response())
}

impl ProgressPage {
    fn new(public_group: &PublicGroup, base_url: &str, now: DateTime<Utc>) -> anyhow::Result<Self> {
        let PublicGroup {
            group, progress, ..
        } = public_group;
        let totals = progress.calculate_totals();
        let pending_streets = progress.list_pending_streets().map(|street| PendingStreet {
            name: street.details.name.clone(),
            remaining_length: format_length(street.details.length_m - street.completed_length_m),
        });
        let create_invitation = || Invitation::new(base_url, &group.join_code);
        Ok(Self {
            name: group.name.clone(),
            starts_on: group.starts_on,
            ends_on: group.ends_on,
            today: get_current_date(group, now),
            member_count: public_group.member_count,
            completed_percent: 100 * totals.completed_length_m / totals.length_m.max(1),
            totals,
            pending_streets: pending_streets.collect(),
            map: GroupMap::new(public_group),
            invitation: group.show_join_code.then(create_invitation).transpose()?,
        })
    }

    fn count_days_until(&self, date: &NaiveDate) -> i64 {
        (*date - self.today).num_days()
    }

    /// Leaves out the current year.
    fn format_date(&self, date: &NaiveDate) -> String {
        let pattern = if date.year() == self.today.year() {
            "%-d %B"
        } else {
            "%-d %B %Y"
        };
        date.format(pattern).to_string()
    }
}

impl Invitation {
    fn new(base_url: &str, join_code: &str) -> anyhow::Result<Self> {
        let qr_code = QrCode::new(format_invitation_url(base_url, join_code))?;
        let document = qr_code.render::<svg::Color>().build();
        let (_, element) = document
            .split_once("?>")
            .context("the SVG has no XML declaration")?;
        Ok(Self {
            formatted_code: format_join_code(join_code),
            qr_code_svg: element.to_owned(),
        })
    }
}

fn format_length(length_m: i32) -> String {
    match (length_m + 5) / 10 * 10 {
        rounded_m @ ..1_000 => format!("{} m", rounded_m.max(10)),
        rounded_m => format!("{:.1} km", f64::from(rounded_m) / 1_000.0),
    }
}
