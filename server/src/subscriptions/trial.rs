use super::{Subscription, SubscriptionState, TRIAL_DURATION, get_terms, store_terms};
use crate::{
    auth::lock_user,
    db::ids::UserId,
    error::{ApiError, ApiResult, ErrorCode},
    numbers::activate_reserved_number,
    state::AppState,
};

/// Starts the trial and provisions the reserved number, both or neither. A repeat during the
/// trial changes nothing.
pub async fn start_trial(state: &AppState, user_id: UserId) -> ApiResult<Subscription> {
    let now = state.now();
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut terms = get_terms(&mut transaction, user_id).await?;
    if !matches!(
        terms.get_state(now),
        SubscriptionState::None | SubscriptionState::Trial
    ) {
        return Err(ApiError::new(
            ErrorCode::TrialAlreadyUsed,
            "account already had a trial or a subscription",
        ));
    }
    activate_reserved_number(state, &mut transaction, user_id).await?;
    terms.trial_ends_at.get_or_insert(now + TRIAL_DURATION);
    store_terms(&mut transaction, user_id, terms, now).await?;
    transaction.commit().await?;
    Ok(terms.to_subscription(now))
}
