// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
  '/v1/analyze': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Analyze Photo
     * @description Cut out and tag the garment in a photo. The photo stays in memory for this request only.
     */
    post: operations['analyzePhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/v1/suggest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Suggest Outfit
     * @description Choose an outfit from the candidate items, and give the reason.
     */
    post: operations['suggestOutfit'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Health
     * @description Report the model and the database. The status code is 200 whenever requests are served.
     */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * AnalyzeResponse
     * @description The cut-out and the detection fail independently: a failed step has null or empty fields.
     */
    AnalyzeResponse: {
      /**
       * Cutoutpng
       * @description A base64 PNG, cropped to the garment.
       */
      cutoutPng: string | null;
      category: components['schemas']['Category'] | null;
      /** Type */
      type: string | null;
      /**
       * Alternativetypes
       * @description The next two most likely types.
       */
      alternativeTypes: string[];
      /**
       * Colors
       * @description Dominant colour first.
       */
      colors: string[];
      /** Seasons */
      seasons: components['schemas']['Season'][];
      /** Warmth */
      warmth: number | null;
      /** Formality */
      formality: number | null;
    };
    /** Body_analyzePhoto */
    Body_analyzePhoto: {
      /**
       * Photo
       * Format: binary
       * @description JPEG, PNG or WebP, at most 4 MB and 25 megapixels.
       */
      photo: string;
    };
    /**
     * CandidateItem
     * @description A closet item that passed the app's candidate filter.
     */
    CandidateItem: {
      /** Id */
      id: string;
      category: components['schemas']['Category'];
      /**
       * Type
       * @description A catalog type or the user's own text.
       */
      type: string;
      /**
       * Colors
       * @description Dominant colour first.
       */
      colors: string[];
      /** Warmth */
      warmth: number;
      /** Formality */
      formality: number;
      /**
       * Dayssincelastuse
       * @description Since the last wear or daily suggestion.
       */
      daysSinceLastUse?: number | null;
      /**
       * Favorite
       * @default false
       */
      favorite?: boolean;
    };
    /**
     * Category
     * @enum {string}
     */
    Category: 'top' | 'bottom' | 'shoes' | 'outerwear' | 'accessory';
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'malformed_request'
      | 'not_found'
      | 'method_not_allowed'
      | 'request_too_large'
      | 'too_many_pixels'
      | 'unsupported_image_format'
      | 'empty_image'
      | 'corrupt_image'
      | 'invalid_request'
      | 'no_valid_outfit'
      | 'rate_limited'
      | 'internal_error'
      | 'overloaded';
    /** ErrorResponse */
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
    };
    /** HealthResponse */
    HealthResponse: {
      /**
       * Status
       * @description `degraded` while the database is down: requests are served without a limit.
       * @enum {string}
       */
      status: 'ok' | 'degraded';
      /**
       * Model
       * @description The server listens only once the model is loaded.
       * @constant
       */
      model: 'ready';
      /**
       * Database
       * @enum {string}
       */
      database: 'up' | 'down';
    };
    /**
     * Occasion
     * @enum {string}
     */
    Occasion: 'everyday' | 'work' | 'sports' | 'date' | 'party';
    /**
     * Season
     * @enum {string}
     */
    Season: 'spring' | 'summer' | 'autumn' | 'winter';
    /** SuggestRequest */
    SuggestRequest: {
      /** Items */
      items: components['schemas']['CandidateItem'][];
      occasion: components['schemas']['Occasion'];
      weather: components['schemas']['WeatherSummary'];
      /**
       * Lockeditemids
       * @description Items that the outfit must contain.
       */
      lockedItemIds?: string[];
      /**
       * Excludeditemidsets
       * @description Outfits to avoid while another valid one exists.
       */
      excludedItemIdSets?: string[][];
      /**
       * Warmthoffset
       * @description Added to the target warmth: 1 if the user runs cold.
       * @default 0
       */
      warmthOffset?: number;
      /**
       * Isouterwearrequired
       * @description The result of the app's outerwear rule.
       * @default false
       */
      isOuterwearRequired?: boolean;
    };
    /** SuggestResponse */
    SuggestResponse: {
      /** Itemids */
      itemIds: string[];
      /**
       * Reason
       * @description One line, without a temperature figure.
       */
      reason: string;
    };
    /** WeatherSummary */
    WeatherSummary: {
      /** Tempc */
      tempC: number;
      /** Feelslikec */
      feelsLikeC: number;
      /**
       * Minfeelslikec
       * @description Minimum over the next 12 hours.
       */
      minFeelsLikeC?: number | null;
      /**
       * Precipprob
       * @description Maximum over the next 12 hours.
       */
      precipProb: number;
      /** Conditions */
      conditions: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  analyzePhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_analyzePhoto'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AnalyzeResponse'];
        };
      };
      /** @description malformed_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description request_too_large, too_many_pixels */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description unsupported_image_format */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description invalid_request, empty_image, corrupt_image */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description internal_error */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description overloaded */
      503: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  suggestOutfit: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SuggestRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SuggestResponse'];
        };
      };
      /** @description malformed_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description request_too_large */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description invalid_request, no_valid_outfit */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description internal_error */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description overloaded */
      503: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthResponse'];
        };
      };
    };
  };
}
