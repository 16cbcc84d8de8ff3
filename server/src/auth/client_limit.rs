//! Limits sign-in requests per client in memory, before they cost a hash or a query.

use std::{
    future::{Ready, ready},
    net::IpAddr,
    num::NonZeroU32,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, web::Data};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::client_address::get_client_address,
};

const REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(20).unwrap();
const BURST_SIZE: NonZeroU32 = NonZeroU32::new(60).unwrap();
const CLIENT_COUNT_BEFORE_CLEANUP: usize = 10_000;

pub struct SignInLimiter {
    limiter: DefaultKeyedRateLimiter<IpAddr>,
    trusted_proxy_count: usize,
}

impl SignInLimiter {
    pub fn new(trusted_proxy_count: usize) -> Self {
        let quota = Quota::per_minute(REQUESTS_PER_MINUTE).allow_burst(BURST_SIZE);
        Self {
            limiter: RateLimiter::keyed(quota),
            trusted_proxy_count,
        }
    }

    fn admit_client(&self, request: &HttpRequest) -> ApiResult<SignInClient> {
        if self.limiter.len() > CLIENT_COUNT_BEFORE_CLEANUP {
            self.limiter.retain_recent();
        }
        let address = get_client_address(request, self.trusted_proxy_count);
        self.limiter.check_key(&address).map_err(|_| {
            ApiError::new(
                ErrorCode::RateLimited,
                format!("sign-in requests exceed {REQUESTS_PER_MINUTE} per minute"),
            )
        })?;
        Ok(SignInClient { address })
    }
}

/// A client within its limit. A handler that takes one answers 429 otherwise.
#[derive(Clone, Copy)]
pub struct SignInClient {
    pub address: IpAddr,
}

impl FromRequest for SignInClient {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let limiter = request
            .app_data::<Data<SignInLimiter>>()
            .expect("run_server registers SignInLimiter");
        ready(limiter.admit_client(request))
    }
}
