//! A zone's center is random, so it hides between 200 and 300 m around an endpoint.

use chrono::TimeDelta;
use serde_json::json;

use super::support::TestGroup;
use crate::streets::support::create_walk_along;

#[tokio::test]
async fn the_ends_are_hidden_although_the_profile_does_not_trim() {
    let test = TestGroup::new().await;
    test.member
        .update_profile(json!({ "route_visibility": "public_named", "trim_ends": false }))
        .await;
    let walk = create_walk_along(&[(0, 4), (1_300, 4)]).shared(true);

    test.member
        .upload_walk(walk.group_ids(&[test.group.id]))
        .await;

    assert!([540, 630].contains(&test.get_completed_length_m().await));
}

#[tokio::test]
async fn a_walk_inside_its_zones_gives_nothing() {
    let test = TestGroup::new().await;
    let walk = create_walk_along(&[(0, 4), (390, 4)]);

    test.member
        .upload_walk(walk.group_ids(&[test.group.id]))
        .await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_zone_that_becomes_recurring_hides_an_earlier_call() {
    let test = TestGroup::new().await;
    let (church, home) = ((-400, 4), (900, 4));
    let call = create_walk_along(&[church, home, church]);
    test.member
        .upload_walk(call.group_ids(&[test.group.id]))
        .await;
    assert_eq!(test.get_completed_length_m().await, 900);

    for _ in 0..2 {
        test.member
            .upload_walk(create_walk_along(&[home, (900, 1_500)]))
            .await;
    }

    assert!([540, 630].contains(&test.get_completed_length_m().await));
}

#[tokio::test]
async fn the_group_follows_an_adjustment_and_its_undo() {
    let test = TestGroup::new().await;
    let walk = test
        .member
        .upload_walk(test.create_walk().constant_pace())
        .await;
    let adjust_end = async |ended_at| {
        let field_times = json!({ "adjustment": test.app.now() });
        let edit = json!({ "adjusted_ended_at": ended_at, "field_updated_at": field_times });
        test.member.edit_walk(walk.local_id, edit).await;
    };

    adjust_end(Some(walk.started_at + TimeDelta::minutes(10))).await;
    assert!([90, 180].contains(&test.get_completed_length_m().await));
    adjust_end(None).await;
    assert_eq!(test.get_completed_length_m().await, 900);
}
